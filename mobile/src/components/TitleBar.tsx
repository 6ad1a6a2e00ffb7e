import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, SPACING } from '../theme/metrics';
import { AppText } from './AppText';

interface TitleBarProps {
  title: string;
  /** A short line above the title. */
  caption?: string;
  /** A sentence below the title. */
  description?: string;
  trailing?: ReactNode;
}

export function TitleBar({ title, caption, description, trailing }: TitleBarProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.bar}>
        <View style={styles.text}>
          {caption ? (
            <AppText variant="caption" color="textSubtle">
              {caption}
            </AppText>
          ) : null}
          <AppText role="heading" variant="title">
            {title}
          </AppText>
        </View>
        {trailing}
      </View>
      {description ? <AppText color="textSubtle">{description}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: MIN_TOUCH_TARGET },
  text: { flex: 1 },
});
