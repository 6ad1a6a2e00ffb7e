import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface BackBarProps {
  title: string;
  subtitle?: string;
  /** Defaults to the navigator's `goBack`. */
  onBack?: () => void;
  trailing?: ReactNode;
}

export function BackBar({ title, subtitle, onBack, trailing }: BackBarProps): ReactElement {
  const { t } = useTranslation();
  // useNavigation would throw on alert screens, which are outside the navigator.
  const navigation = useContext(NavigationContext);
  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-left"
        accessibilityLabel={t('common.back')}
        onPress={onBack ?? (() => navigation?.goBack())}
      />
      <View style={styles.title}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSubtle" maxFontSizeMultiplier={1.5}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin aligns the buttons' faces, not their touch targets, with the content.
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: -SPACING.xs,
  },
  title: { flex: 1 },
});
