import { withEntitlementsPlist, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** Removes what expo-task-manager and expo-notifications add unconditionally. */
export const withoutUnusedIosCapabilities: ConfigPlugin = (config) => {
  const configWithoutFetch = withInfoPlist(config, (modConfig) => {
    const modes = modConfig.modResults.UIBackgroundModes as string[];
    modConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
  return withEntitlementsPlist(configWithoutFetch, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
