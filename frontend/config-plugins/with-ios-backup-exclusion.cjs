const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const SWIFT_SOURCE = `    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var documentsValues = URLResourceValues()
    documentsValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(documentsValues)`;

/** Excludes the Documents directory, which holds the database and the packs, from iCloud backup. */
module.exports = function withIosBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'tarnway-backup-exclusion',
      src: modConfig.modResults.contents,
      newSrc: SWIFT_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
