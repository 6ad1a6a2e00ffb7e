import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import type { RootNavigation } from '../../navigation/types';
import { SPACING } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { useCheckSummary } from '../connection/useCheckSummary';
import { useTestAlertPrompt } from './useTestAlertPrompt';

/** The tiles stack when enlarged text would leave each less than this width. */
const MIN_TILE_WIDTH = 132;

export function ActionTiles(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const promptTestAlert = useTestAlertPrompt();
  const summary = useCheckSummary();
  return (
    <View style={styles.tiles}>
      <Tile
        icon="play"
        tone="brand"
        title={t('home.test.title')}
        subtitle={t('home.test.subtitle')}
        onPress={promptTestAlert}
      />
      <Tile
        icon="radio"
        tone={summary.tone}
        title={t('connection.title')}
        subtitle={summary.text}
        onPress={() => navigation.navigate('Connection')}
      />
    </View>
  );
}

interface TileProps {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  onPress: () => void;
}

function Tile({ icon, tone, title, subtitle, onPress }: TileProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable onPress={onPress} style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}>
      <Card style={styles.card}>
        <IconTile icon={icon} tone={tone} />
        <View>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText variant="caption" color="textSubtle">
            {subtitle}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexGrow: 1, flexShrink: 1 },
  card: { flexGrow: 1, gap: SPACING.sm, paddingVertical: 14 },
});
