import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const SWIFT_SOURCE = `    if var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try? documentsUrl.setResourceValues(resourceValues)
    }`;

/** Keeps images and snapshots out of iCloud backups. AsyncStorage excludes its own directory. */
const withIcloudBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (delegateConfig) => {
    // mergeContents throws when the anchor is missing, and replaces its own earlier insertion.
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      src: delegateConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'icloud-backup-exclusion',
      comment: '    //',
    }).contents;
    return delegateConfig;
  });

export default withIcloudBackupExclusion;
