import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackBar } from '../../components/BackBar';
import { ChoiceGroup, type Choice } from '../../components/ChoiceGroup';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Footnote } from '../../components/Footnote';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { useRuntime } from '../../context/RuntimeContext';
import { getLanguage, LANGUAGES } from '../../domain/language';
import type { Preferences } from '../../domain/preferences';
import { SYSTEM_LOCALE } from '../../domain/profile';
import { useAppState } from '../../hooks/useAppState';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectProfile } from '../../runtime/selectors';

export function AppearanceScreen(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useRuntime();
  const locale = useAppState((state) => selectProfile(state).locale);
  const appearance = useAppState(({ preferences }) => preferences.appearance);
  const save = useAsyncAction('save language or appearance', (write: Promise<void>) => write);

  const languageChoices: Choice<string>[] = [
    { value: SYSTEM_LOCALE, title: t('settings.appearance.systemLanguage') },
    ...LANGUAGES.map((value) => ({ value, title: t(`settings.appearance.languages.${value}`) })),
  ];
  const themeChoices: Choice<Preferences['appearance']>[] = [
    { value: 'system', icon: 'smartphone', title: t('settings.appearance.themes.system') },
    { value: 'light', icon: 'sun', title: t('settings.appearance.themes.light') },
    { value: 'dark', icon: 'moon', title: t('settings.appearance.themes.dark') },
  ];

  return (
    <Screen
      header={<BackBar title={t('settings.appearance.title')} />}
      footer={save.hasFailed && <ErrorBanner title={t('common.saveFailed')} />}
    >
      <SectionLabel>{t('settings.appearance.language')}</SectionLabel>
      <ChoiceGroup
        accessibilityLabel={t('settings.appearance.language')}
        choices={languageChoices}
        value={locale === SYSTEM_LOCALE ? locale : getLanguage(locale)}
        onChange={(value) => save.run(settings.saveProfile({ locale: value }))}
      />
      <Footnote>{t('settings.appearance.languageNote')}</Footnote>

      <SectionLabel>{t('settings.appearance.theme')}</SectionLabel>
      <ChoiceGroup
        accessibilityLabel={t('settings.appearance.theme')}
        choices={themeChoices}
        value={appearance}
        onChange={(value) => save.run(settings.savePreferences({ appearance: value }))}
      />
      <Footnote>{t('settings.appearance.themeNote')}</Footnote>
    </Screen>
  );
}
