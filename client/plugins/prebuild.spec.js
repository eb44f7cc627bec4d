import { IOSConfig } from 'expo/config-plugins';

import { prebuild } from './testing/project.js';

let project;

beforeAll(async () => {
    project = await prebuild();
}, 240_000);

afterAll(() => project?.remove());

describe('the Android project', () => {
    const applicationIn = async (variant) => (await project.readManifest(variant)).application[0].$;

    test('is neither backed up nor copied to a new phone', async () => {
        const application = await applicationIn('main');
        expect(application['android:allowBackup']).toBe('false');

        const name = application['android:dataExtractionRules'].replace('@', '');
        const rules = await project.read(`android/app/src/main/res/${name}.xml`);
        expect(rules).not.toContain('<include');
        for (const way of ['cloud-backup', 'device-transfer']) {
            const [section] = rules.match(new RegExp(`<${way}>.*</${way}>`, 's'));
            for (const domain of ['root', 'file', 'database', 'sharedpref']) {
                expect(section).toContain(`<exclude domain="${domain}" path="." />`);
            }
        }
    });

    test('allows cleartext in a debug build alone', async () => {
        const release = await applicationIn('main');
        expect(release).not.toHaveProperty(['android:usesCleartextTraffic']);
        expect(release).not.toHaveProperty(['android:networkSecurityConfig']);
        expect((await applicationIn('debug'))['android:usesCleartextTraffic']).toBe('true');
    });

    test('asks for no needless permission, and strips those that libraries bring', async () => {
        const permissions = (await project.readManifest())['uses-permission'].map(({ $ }) => $);
        const namesWhere = (isRemoved) =>
            permissions
                .filter((permission) => (permission['tools:node'] === 'remove') === isRemoved)
                .map((permission) => permission['android:name'].replace('android.permission.', ''));

        const needed = [
            'CAMERA',
            'INTERNET',
            'MODIFY_AUDIO_SETTINGS',
            'RECORD_AUDIO',
            'VIBRATE',
            // The camera needs it below Android 10.
            'WRITE_EXTERNAL_STORAGE',
        ];
        expect(namesWhere(false).filter((name) => !needed.includes(name))).toEqual([]);
        expect(namesWhere(false)).toContain('INTERNET');
        expect(namesWhere(true)).toEqual(
            expect.arrayContaining(['READ_EXTERNAL_STORAGE', 'READ_MEDIA_IMAGES']),
        );
    });

    test('asks the keyboard not to learn from any field', async () => {
        const activity = await project.read(
            'android/app/src/main/java/app/mayfly/messenger/MainActivity.kt',
        );
        expect(activity).toMatch(/super\.onCreate\(null\)[^}]*IME_FLAG_NO_PERSONALIZED_LEARNING/);
    });

    test('has libsodium, and room for the outbox', async () => {
        const properties = await project.read('android/gradle.properties');
        expect(properties).toMatch(/^sodiumEnabled=true$/m);
        expect(properties).toMatch(/^AsyncStorage_db_size_in_MB=256$/m);
    });
});

describe('the iOS project', () => {
    const infoFor = (buildConfiguration) => {
        const { buildSettings } = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(
            project.xcodeProject(),
            { targetName: 'Mayfly', buildConfiguration },
        );
        return project.readPlist(`ios/${buildSettings.INFOPLIST_FILE.replaceAll('"', '')}`);
    };

    test('allows cleartext on the local network in a debug build alone', async () => {
        const release = await infoFor('Release');
        expect(release.NSAppTransportSecurity).toEqual({
            NSAllowsArbitraryLoads: false,
            NSAllowsLocalNetworking: false,
        });
        expect(await infoFor('Debug')).toEqual({
            ...release,
            NSAppTransportSecurity: {
                NSAllowsArbitraryLoads: false,
                NSAllowsLocalNetworking: true,
            },
        });
    });

    test('leaves its records out of backups, and its files out of the Files app', async () => {
        const info = await infoFor('Release');
        // AsyncStorage excludes itself unless this says otherwise.
        expect(info.RCTAsyncStorageExcludeFromBackup).not.toBe(false);
        expect(info.UIFileSharingEnabled).not.toBe(true);
    });

    test('asks for no background mode, push service or needless permission', async () => {
        const info = await infoFor('Release');
        expect(info.UIBackgroundModes ?? []).toEqual([]);
        expect(
            Object.keys(info)
                .filter((key) => key.endsWith('UsageDescription'))
                .sort(),
        ).toEqual([
            'NSCameraUsageDescription',
            // The development client's, which strips it from a release build.
            'NSLocalNetworkUsageDescription',
            'NSMicrophoneUsageDescription',
            'NSPhotoLibraryUsageDescription',
        ]);
        const entitlements = await project.readPlist('ios/Mayfly/Mayfly.entitlements');
        expect(entitlements).not.toHaveProperty('aps-environment');
    });

    test('has libsodium', async () => {
        expect(await project.read('ios/Podfile')).toContain("ENV['SODIUM_ENABLED'] = '1'");
    });
});
