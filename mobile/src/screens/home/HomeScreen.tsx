import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '../../components/Banner';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useAppState } from '../../hooks/useAppState';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import type { RootNavigation } from '../../navigation/types';
import { ActionTiles } from './ActionTiles';
import { DeviceCard } from './DeviceCard';
import { planHomeLayout } from './planHomeLayout';
import { ProtectionHeader } from './ProtectionHeader';
import { RecipientsRow } from './RecipientsRow';
import { RoundCallButton } from './RoundCallButton';
import { ScheduledTestBanner } from './ScheduledTestBanner';
import { useNotices } from './useNotices';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const testStartsAt = useAppState((state) => state.testStartsAt);
  const hasName = useAppState((state) => Boolean(state.profile?.driverName));
  const banners = useNotices().map((notice) => <Banner key={notice.title} {...notice} />);

  const { fontScale } = useWindowDimensions();
  const visibleHeight = useSafeAreaFrame().height - useSafeAreaInsets().top - useBottomClearance();
  const { leadingNoticeCount, isDeviceCardLeading } = planHomeLayout({
    visibleHeight,
    fontScale,
    noticeCount: banners.length,
    isTestScheduled: testStartsAt !== null,
  });

  return (
    <Screen header={testStartsAt !== null && <ScheduledTestBanner startsAt={testStartsAt} />}>
      <ProtectionHeader />
      {banners.slice(0, leadingNoticeCount)}
      {isDeviceCardLeading && <DeviceCard />}
      <RoundCallButton />
      {banners.slice(leadingNoticeCount)}
      {!isDeviceCardLeading && <DeviceCard />}
      <ActionTiles />
      <RowGroup>
        <RecipientsRow />
        {!hasName && (
          <Row
            leading={<IconTile icon="edit-3" isRound />}
            title={t('home.profile.addTitle')}
            subtitle={t('home.profile.addHint')}
            onPress={() => navigation.navigate('Profile')}
          />
        )}
      </RowGroup>
    </Screen>
  );
}
