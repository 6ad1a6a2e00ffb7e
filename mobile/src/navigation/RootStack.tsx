import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useRuntime } from '../context/RuntimeContext';
import { useTheme } from '../context/ThemeContext';
import { ConnectionScreen } from '../screens/connection/ConnectionScreen';
import { PermissionsScreen } from '../screens/connection/PermissionsScreen';
import { ContactFormScreen } from '../screens/contacts/ContactFormScreen';
import { IncidentDetailScreen } from '../screens/incidents/IncidentDetailScreen';
import { SetupContactScreen } from '../screens/onboarding/SetupContactScreen';
import { SetupPairingScreen } from '../screens/onboarding/SetupPairingScreen';
import { SetupPermissionsScreen } from '../screens/onboarding/SetupPermissionsScreen';
import { SetupProfileScreen } from '../screens/onboarding/SetupProfileScreen';
import { SetupTestScreen } from '../screens/onboarding/SetupTestScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { PairingScreen } from '../screens/pairing/PairingScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { AppearanceScreen } from '../screens/settings/AppearanceScreen';
import { DeviceSettingsScreen } from '../screens/settings/DeviceSettingsScreen';
import { EmergencyNumberScreen } from '../screens/settings/EmergencyNumberScreen';
import { MessagePreviewScreen } from '../screens/settings/MessagePreviewScreen';
import { StoredDataScreen } from '../screens/settings/StoredDataScreen';
import { navigationRef } from './navigationRef';
import { getInitialNavigationState } from './onboardingRoutes';
import { Tabs } from './Tabs';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** No route is presented as a modal: a native modal would cover the alert layer. */
export function RootStack(): ReactElement {
  const { colors, isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const { onboardingStep } = useRuntime().appStore.getState().preferences;
  const navigationTheme: Theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.canvas },
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      initialState={getInitialNavigationState(onboardingStep)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SetupPermissions" component={SetupPermissionsScreen} />
        <Stack.Screen name="SetupPairing" component={SetupPairingScreen} />
        <Stack.Screen name="SetupProfile" component={SetupProfileScreen} />
        <Stack.Screen name="SetupContact" component={SetupContactScreen} />
        <Stack.Screen name="SetupTest" component={SetupTestScreen} />
        <Stack.Screen name="Pairing" component={PairingScreen} />
        <Stack.Screen name="Connection" component={ConnectionScreen} />
        <Stack.Screen name="Permissions" component={PermissionsScreen} />
        <Stack.Screen name="ContactForm" component={ContactFormScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="IncidentDetail" component={IncidentDetailScreen} />
        <Stack.Screen name="EmergencyNumber" component={EmergencyNumberScreen} />
        <Stack.Screen name="MessagePreview" component={MessagePreviewScreen} />
        <Stack.Screen name="DeviceSettings" component={DeviceSettingsScreen} />
        <Stack.Screen name="Appearance" component={AppearanceScreen} />
        <Stack.Screen name="StoredData" component={StoredDataScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
