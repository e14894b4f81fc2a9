import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
} from 'expo/config-plugins';

const DISABLED_FIREBASE_SETTINGS = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
];

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (plistConfig) => {
    delete plistConfig.modResults['aps-environment'];
    return plistConfig;
  });

const withoutFirebaseAutoInit: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    for (const name of DISABLED_FIREBASE_SETTINGS) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, 'false');
    }
    return manifestConfig;
  });

/** Undoes the push setup of expo-notifications. Mods run in reverse order, so list this before it. */
const withLocalNotificationsOnly: ConfigPlugin = (config) =>
  withoutPushEntitlement(withoutFirebaseAutoInit(config));

export default withLocalNotificationsOnly;
