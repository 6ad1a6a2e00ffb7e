import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { SPACING } from '../theme/metrics';
import type { Tone } from '../theme/palettes';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export interface StatusHeaderProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
}

/** The outcome at the top of a screen. Screen readers announce each new title. */
export function StatusHeader({ icon, tone, title, message }: StatusHeaderProps): ReactElement {
  const isCompact = useIsCompactLayout();
  useAnnouncement(title);
  return (
    <View style={[styles.header, !isCompact && styles.regularHeader]}>
      <View style={styles.icon}>
        <IconTile icon={icon} tone={tone} size={isCompact ? 44 : 72} isRound />
      </View>
      <AppText role="heading" variant={isCompact ? 'heading' : 'title'} isCentered>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSubtle" isCentered>
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs },
  regularHeader: { gap: SPACING.sm, padding: SPACING.sm },
  icon: { alignItems: 'center', marginBottom: SPACING.xs },
});
