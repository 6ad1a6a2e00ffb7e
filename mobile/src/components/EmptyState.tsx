import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import type { StatusHeaderProps } from './StatusHeader';

interface EmptyStateProps extends StatusHeaderProps {
  /** The next step, usually one button. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.icon}>
        <IconTile icon={icon} tone={tone} size={72} isRound />
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSubtle" isCentered>
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, padding: SPACING.lg },
  icon: { alignItems: 'center', marginBottom: SPACING.sm },
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
});
