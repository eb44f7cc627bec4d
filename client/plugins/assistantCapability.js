const path = require('node:path');

const {
    AndroidConfig,
    withAndroidManifest,
    withDangerousMod,
    XML,
} = require('expo/config-plugins');

const META_DATA = 'android.app.shortcuts';

// With no <url-template>, the values arrive as extras. The system logs an intent's URL, but not those.
const shortcutsFor = (packageName) => `<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <capability android:name="actions.intent.CREATE_MESSAGE">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetPackage="${packageName}"
            android:targetClass="app.mayfly.handoff.HandoffActivity">
            <parameter android:name="message.recipient.name" android:key="recipient" />
            <parameter android:name="message.text" android:key="text" />
        </intent>
    </capability>
</shortcuts>
`;

const writeShortcuts = async (config) => {
    await XML.writeXMLAsync({
        path: path.join(
            config.modRequest.platformProjectRoot,
            'app/src/main/res/xml/shortcuts.xml',
        ),
        xml: await XML.parseXMLAsync(shortcutsFor(config.android.package)),
    });
    return config;
};

const nameShortcuts = (config) => {
    const launcher = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults);
    launcher['meta-data'] = [
        ...(launcher['meta-data'] ?? []).filter(({ $ }) => $['android:name'] !== META_DATA),
        { $: { 'android:name': META_DATA, 'android:resource': '@xml/shortcuts' } },
    ];
    return config;
};

/** Lets Google Assistant hand the app a dictated message. */
module.exports = (config) =>
    withAndroidManifest(withDangerousMod(config, ['android', writeShortcuts]), nameShortcuts);
