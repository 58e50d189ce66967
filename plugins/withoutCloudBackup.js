const { AndroidConfig, CodeGenerator, withAndroidManifest, withAppDelegate } = require("expo/config-plugins");

const withAndroidFile = require("./withAndroidFile");

const EXCLUSIONS = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `    <exclude domain="${domain}" path="."/>`)
  .join("\n");

// From Android 12, allowBackup="false" no longer stops a device-to-device transfer.
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

// AsyncStorage excludes its own directory. expo-file-system has no call that could exclude the photos.
const EXCLUDE_PHOTOS_SWIFT = `    var photoDirectory = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("photos", isDirectory: true)
    var photoDirectoryValues = URLResourceValues()
    photoDirectoryValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: photoDirectory, withIntermediateDirectories: true)
    try? photoDirectory.setResourceValues(photoDirectoryValues)`;

/** Keeps records and photos out of Google Drive and iCloud backups. */
module.exports = function withoutCloudBackup(config) {
  return withPhotosExcludedFromICloud(withDataExtractionRules(config));
};

function withDataExtractionRules(config) {
  const configWithFile = withAndroidFile(
    config,
    "main/res/xml/data_extraction_rules.xml",
    DATA_EXTRACTION_RULES,
  );
  return withAndroidManifest(configWithFile, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return modConfig;
  });
}

function withPhotosExcludedFromICloud(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUDE_PHOTOS_SWIFT,
      tag: "exclude-photos-from-backup",
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return modConfig;
  });
}
