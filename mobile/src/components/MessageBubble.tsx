import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';

interface MessageBubbleProps {
  text: string;
  caption?: string;
}

export function MessageBubble({ text, caption }: MessageBubbleProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card>
      <View style={[styles.bubble, { backgroundColor: colors.surfaceMuted }]}>
        <AppText selectable>{text}</AppText>
      </View>
      {caption ? (
        <AppText variant="caption" color="textSubtle">
          {caption}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  bubble: {
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: 18,
    borderBottomLeftRadius: 6,
  },
});
