import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useTheme } from '../context/ThemeContext';
import { CORNER_RADIUS, SCREEN_MARGIN, SPACING } from '../theme/metrics';
import type { TabParamList } from './types';

const TAB_ICONS: Record<keyof TabParamList, IconName> = {
  Home: 'home',
  Contacts: 'users',
  Incidents: 'clock',
  Settings: 'settings',
};

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const barStyle = {
    marginBottom: Math.max(insets.bottom, SPACING.md),
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  };

  return (
    <View
      style={styles.container}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <View style={[styles.backdrop, { backgroundColor: colors.canvas }]} />
      <View role="tablist" style={[styles.bar, barStyle]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const label = t(`common.tabs.${name}`);
          const isSelected = index === state.index;
          const color = isSelected ? 'brand' : 'textSubtle';
          const selectTab = (): void => {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isSelected && !event.defaultPrevented) navigation.navigate(name);
          };
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={selectTab}
              style={styles.tab}
            >
              <View
                collapsable={false}
                style={[styles.indicator, isSelected && { backgroundColor: colors.brandSurface }]}
              >
                <Icon name={TAB_ICONS[name]} color={color} />
              </View>
              <AppText variant="tab" color={color} numberOfLines={1}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', right: SCREEN_MARGIN, bottom: 0, left: SCREEN_MARGIN },
  // Hides the content that would scroll past below the bar.
  backdrop: {
    position: 'absolute',
    top: SPACING.xxl,
    right: -SCREEN_MARGIN,
    bottom: 0,
    left: -SCREEN_MARGIN,
  },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
    borderRadius: CORNER_RADIUS.full,
    borderWidth: 1,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  indicator: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
  },
});
