import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/** expo-widgets always adds the push entitlement. The app updates its live activity locally. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withoutPushEntitlement;
