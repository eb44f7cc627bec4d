const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const NAME = 'no_data_extraction';
const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
    .map((domain) => `        <exclude domain="${domain}" path="." />`)
    .join('\n');
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
    <cloud-backup>
${EXCLUDE_ALL}
    </cloud-backup>
    <device-transfer>
${EXCLUDE_ALL}
    </device-transfer>
</data-extraction-rules>
`;

const writeRules = async (config) => {
    const folder = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
    await mkdir(folder, { recursive: true });
    await writeFile(path.join(folder, `${NAME}.xml`), RULES);
    return config;
};

const nameRules = (config) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${NAME}`;
    return config;
};

/** From Android 12, `allowBackup: false` still lets the system copy an app's data to a new phone. */
module.exports = (config) =>
    withAndroidManifest(withDangerousMod(config, ['android', writeRules]), nameRules);
