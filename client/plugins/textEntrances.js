const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const takingText = (action, name, attributes) => ({
    $: {
        'android:name': `app.mayfly.handoff.${name}`,
        'android:label': 'Seal with Mayfly',
        'android:exported': 'true',
        'android:excludeFromRecents': 'true',
        ...attributes,
    },
    'intent-filter': [
        {
            action: [{ $: { 'android:name': `android.intent.action.${action}` } }],
            category: [{ $: { 'android:name': 'android.intent.category.DEFAULT' } }],
            data: [{ $: { 'android:mimeType': 'text/plain' } }],
        },
    ],
});

const ACTIVITIES = [
    takingText('PROCESS_TEXT', 'SealActivity', {
        'android:windowSoftInputMode': 'adjustResize',
        // A turn of the phone would otherwise reload the page and lose the link.
        'android:configChanges':
            'keyboard|keyboardHidden|orientation|screenLayout|screenSize|smallestScreenSize|uiMode',
    }),
    takingText('SEND', 'HandoffActivity', {
        'android:theme': '@android:style/Theme.NoDisplay',
        'android:noHistory': 'true',
        // Never the root of the app's own task, whose first intent the system keeps.
        'android:taskAffinity': '',
    }),
];

/** Android's "Seal with Mayfly", on selected text and in the share sheet. */
module.exports = (config) =>
    withAndroidManifest(config, (manifest) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
        const isOurs = ({ $ }) => $['android:name'].startsWith('app.mayfly.handoff.');
        application.activity = [
            ...application.activity.filter((one) => !isOurs(one)),
            ...ACTIVITIES,
        ];
        return manifest;
    });
