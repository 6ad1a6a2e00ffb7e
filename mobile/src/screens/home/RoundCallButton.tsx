import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Halos } from '../../components/Halos';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useRuntime } from '../../context/RuntimeContext';
import { useTheme } from '../../context/ThemeContext';
import { useAppState } from '../../hooks/useAppState';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { selectEmergencyNumbers } from '../../runtime/selectors';
import { CORNER_RADIUS } from '../../theme/metrics';

const BASE_DIAMETER = 156;
const RING_OPACITIES = [0.08, 0.16];

/** The circle grows with its text up to this factor, at which it still fits the narrowest phone. */
const MAX_SCALE = 1.4;

export function RoundCallButton(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { calls } = useRuntime();
  const number = useAppState((state) => selectEmergencyNumbers(state).callNumber);
  const diameter =
    BASE_DIAMETER * Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_SCALE);
  const ringWidth = useIsCompactLayout() ? 8 : 13;

  return (
    <View style={styles.area}>
      <Halos
        size={diameter + 4 * ringWidth}
        ringWidth={ringWidth}
        color="emergency"
        opacities={RING_OPACITIES}
      >
        <Touchable
          aria-label={t('common.callEmergency')}
          accessibilityHint={t('home.callHint', { number })}
          feedback="impact"
          hitSlop={ringWidth}
          onPress={() => calls.callEmergency()}
          style={[styles.button, { width: diameter, height: diameter }]}
        >
          <Svg
            aria-hidden
            width={diameter}
            height={diameter}
            viewBox="0 0 2 2"
            style={StyleSheet.absoluteFill}
          >
            <Defs>
              <LinearGradient id="callGradient" x1="0.3" y1="0" x2="0.7" y2="1">
                <Stop offset="0" stopColor={colors.emergencyHighlight} />
                <Stop offset="1" stopColor={colors.emergencyShade} />
              </LinearGradient>
            </Defs>
            <Circle cx={1} cy={1} r={1} fill="url(#callGradient)" />
          </Svg>
          <Icon name="phone-call" size={28} color="onEmergency" />
          <AppText variant={number.length > 4 ? 'title' : 'display'} color="onEmergency">
            {number}
          </AppText>
          <AppText
            variant="label"
            color="onEmergency"
            isCentered
            maxFontSizeMultiplier={MAX_SCALE}
            style={styles.label}
          >
            {t('common.callEmergency')}
          </AppText>
        </Touchable>
      </Halos>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, justifyContent: 'center' },
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER_RADIUS.full },
  label: { maxWidth: '78%', marginBottom: 6 },
});
