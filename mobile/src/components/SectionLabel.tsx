import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText role="heading" variant="overline" color="textSubtle" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  // The margins offset the screen's gap, so that the label sits closer to what it names.
  label: { marginTop: SPACING.sm, marginBottom: -SPACING.xs, marginHorizontal: SPACING.xs },
});
