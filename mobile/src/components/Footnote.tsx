import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';

/** A remark on the card above it. */
export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="caption" color="textSubtle" style={styles.footnote}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: -SPACING.xs, marginHorizontal: SPACING.xs },
});
