import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../theme/metrics';

const MIN_BUTTON_WIDTH = 120;

/** Two buttons of equal width, stacked when enlarged text leaves them too narrow. */
export function ButtonPair({ children }: { children: [ReactElement, ReactElement] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cellStyle = { flexGrow: 1, flexBasis: MIN_BUTTON_WIDTH * fontScale };
  return (
    <View style={styles.pair}>
      <View style={cellStyle}>{children[0]}</View>
      <View style={cellStyle}>{children[1]}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
