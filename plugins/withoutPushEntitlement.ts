import { type ConfigPlugin, withEntitlementsPlist } from 'expo/config-plugins';

/** Reminders are local notifications, but expo-notifications always adds the push entitlement. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withoutPushEntitlement;
