import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { CORNER_RADIUS, SPACING } from '../theme/metrics';
import { TONES, type Tone } from '../theme/palettes';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface StatusBadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function StatusBadge({ label, tone = 'neutral', icon }: StatusBadgeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText variant="badge" color={foreground} isTabular style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: CORNER_RADIUS.button,
  },
  label: { flexShrink: 1 },
});
