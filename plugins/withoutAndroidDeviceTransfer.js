const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';
const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <device-transfer>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
  </device-transfer>
</data-extraction-rules>
`;

async function writeRules(config) {
  const { projectRoot } = config.modRequest;
  const directory = path.join(await AndroidConfig.Paths.getResourceFolderAsync(projectRoot), 'xml');
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, `${RESOURCE_NAME}.xml`), RULES_XML);
  return config;
}

function addManifestAttribute(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
  return config;
}

/** From Android 12, `allowBackup: false` stops cloud backups but not a transfer to a new phone. */
module.exports = function withoutAndroidDeviceTransfer(config) {
  config = withDangerousMod(config, ['android', writeRules]);
  return withAndroidManifest(config, addManifestAttribute);
};
