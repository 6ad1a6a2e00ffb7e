import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BackBar } from '../../components/BackBar';
import { Banner } from '../../components/Banner';
import { Footnote } from '../../components/Footnote';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { DeleteDataRow } from './DeleteDataRow';
import { ServerDeletionBanner } from './ServerDeletionBanner';

const SECTIONS = [
  {
    key: 'phone',
    items: [
      { key: 'profile', icon: 'user' },
      { key: 'incidents', icon: 'clock' },
    ],
  },
  {
    key: 'server',
    items: [
      { key: 'texts', icon: 'message-square' },
      { key: 'installation', icon: 'key' },
    ],
  },
  {
    key: 'others',
    items: [
      { key: 'provider', icon: 'send' },
      { key: 'mapbox', icon: 'map' },
      { key: 'geocoder', icon: 'map-pin' },
    ],
  },
] as const;

export function StoredDataScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<BackBar title={t('settings.storedData.title')} />}>
      <ServerDeletionBanner />
      <Banner
        icon="eye-off"
        title={t('settings.storedData.summary.title')}
        message={t('settings.storedData.summary.body')}
      />
      {SECTIONS.map((section) => (
        <Fragment key={section.key}>
          <SectionLabel>{t(`settings.storedData.sections.${section.key}`)}</SectionLabel>
          <RowGroup>
            {section.items.map(({ key, icon }) => (
              <Row
                key={key}
                icon={icon}
                title={t(`settings.storedData.items.${key}.title`)}
                subtitle={t(`settings.storedData.items.${key}.body`)}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      <RowGroup>
        <DeleteDataRow />
      </RowGroup>
      <Footnote>{t('settings.storedData.deletionNote')}</Footnote>
    </Screen>
  );
}
