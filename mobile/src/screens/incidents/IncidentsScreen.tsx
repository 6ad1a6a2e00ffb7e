import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { TitleBarButton } from '../../components/TitleBarButton';
import { useBottomClearance } from '../../hooks/useBottomClearance';
import type { RootNavigation } from '../../navigation/types';
import { SCREEN_MARGIN, SPACING } from '../../theme/metrics';
import { useTestAlertPrompt } from '../home/useTestAlertPrompt';
import { buildHistoryItems, type HistoryItem } from './buildHistoryItems';
import { IncidentRow } from './IncidentRow';
import { PeriodHeader } from './PeriodHeader';
import { useIncidentDeletion } from './useIncidentDeletion';
import { useIncidentPages } from './useIncidentPages';
import { useVisibleHistory } from './useVisibleHistory';

/** Points rendered beyond each edge of the viewport: about three rows. */
const DRAW_DISTANCE = 200;

function renderHistoryItem({ item }: ListRenderItemInfo<HistoryItem>): ReactElement {
  return item.type === 'header' ? <PeriodHeader item={item} /> : <IncidentRow item={item} />;
}

export function IncidentsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  // Home shows the wait for a delayed test.
  const offerTestAlert = useTestAlertPrompt(() => navigation.navigate('Tabs', { screen: 'Home' }));
  const bottomClearance = useBottomClearance();
  const { historyVersion, todayStart } = useVisibleHistory();
  const { incidents, hasFailed, loadNextPage, reloadPages } = useIncidentPages(historyVersion);
  const items = useMemo(
    () => buildHistoryItems(incidents ?? [], todayStart),
    [incidents, todayStart],
  );
  const deletion = useIncidentDeletion();
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  useScrollToTop(listRef);

  const header = (
    <View style={styles.header}>
      <TitleBar
        title={t('incidents.title')}
        trailing={
          items.length > 0 && (
            <TitleBarButton
              label={t('incidents.deletion.all.action')}
              variant="text"
              compactIcon="trash-2"
              onPress={deletion.confirmDeletion}
              style={styles.deleteButton}
            />
          )
        }
      />
      {hasFailed && (
        <ErrorBanner
          title={t('incidents.loadFailed')}
          action={{ label: t('common.retry'), onPress: reloadPages }}
        />
      )}
      {deletion.hasFailed && !hasFailed && <ErrorBanner title={t('incidents.deletion.failed')} />}
    </View>
  );

  if (incidents?.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="shield"
          title={t('incidents.empty.title')}
          message={t('incidents.empty.body')}
        >
          <Button
            label={t('incidents.empty.action')}
            icon="play"
            variant="secondary"
            onPress={offerTestAlert}
          />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false}>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderHistoryItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        drawDistance={DRAW_DISTANCE}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        // By default a new first row would be inserted above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: bottomClearance }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingTop: SPACING.xs },
  // Aligns the label, not its touch target, with the cards.
  deleteButton: { marginRight: -SPACING.sm },
});
