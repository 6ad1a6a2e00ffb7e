import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { useTheme } from '../../context/ThemeContext';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { CORNER_RADIUS, SPACING } from '../../theme/metrics';

export function WelcomeFeature({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const tileSize = isCompact ? 34 : 40;
  return (
    <View style={styles.feature}>
      <View
        style={[
          styles.tile,
          { width: tileSize, height: tileSize, backgroundColor: colors.heroTile },
        ]}
      >
        <Icon name={icon} size={tileSize / 2} color="onHero" />
      </View>
      <AppText variant={isCompact ? 'label' : 'rowTitle'} color="onHero" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  feature: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER_RADIUS.tile },
  text: { flex: 1 },
});
