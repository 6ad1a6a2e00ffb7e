import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useRuntime } from '../../context/RuntimeContext';
import { SECOND_MS, type Timestamp } from '../../domain/time';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCurrentTime } from '../../hooks/useCurrentTime';

export function ScheduledTestBanner({ startsAt }: { startsAt: Timestamp }): ReactElement {
  const { t } = useTranslation();
  const { testAlert } = useRuntime();
  const now = useCurrentTime(SECOND_MS, startsAt);
  const seconds = Math.max(0, Math.ceil((startsAt - now) / SECOND_MS));
  const message = t('home.test.waitMessage');
  useAnnouncement(message);
  return (
    <Banner
      icon="lock"
      title={t('home.test.waitTitle', { seconds })}
      message={message}
      action={{
        label: t('common.cancel'),
        accessibilityLabel: t('home.test.cancel'),
        onPress: () => testAlert.cancelScheduledTest(),
      }}
    />
  );
}
