import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useScreenAnnouncement } from '../../hooks/useScreenAnnouncement';
import { SPACING } from '../../theme/metrics';

interface PairingMessageProps {
  title: string;
  body?: string;
}

export function PairingMessage({ title, body }: PairingMessageProps): ReactElement {
  useScreenAnnouncement(title);
  return (
    <View style={styles.message}>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {body ? (
        <AppText color="textSubtle" isCentered>
          {body}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: SPACING.xs, paddingHorizontal: SPACING.sm },
});
