import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/** expo-notifications always asks for push. Reminders are local and do not need it. */
const withoutPush: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

export default withoutPush;
