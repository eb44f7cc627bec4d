import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { getPngInfo } from '@expo/image-utils';
import { XML } from 'expo/config-plugins';

import { prebuild } from './testing/project.js';

const APP_ID = 'app.mayfly.messenger';
const APP_GROUPS = 'com.apple.security.application-groups';

let project;

beforeAll(async () => {
    project = await prebuild();
}, 240_000);

afterAll(() => project?.remove());

const unquoted = (value) => String(value).replaceAll('"', '');

describe('the iOS project', () => {
    let objects;
    beforeAll(() => {
        objects = project.xcodeProject().hash.project.objects;
    });

    const targetNamed = (name) =>
        Object.values(objects.PBXNativeTarget).find((target) => unquoted(target.name) === name);
    const settingsOf = (target) =>
        objects.XCConfigurationList[target.buildConfigurationList].buildConfigurations.map(
            ({ value }) => objects.XCBuildConfiguration[value].buildSettings,
        );
    const foldersOf = (target) =>
        target.fileSystemSynchronizedGroups.map(({ value }) =>
            unquoted(objects.PBXFileSystemSynchronizedRootGroup[value].path),
        );
    const plistAt = (setting) => project.readPlist(path.join('ios', unquoted(setting)));

    test('embeds an iMessage extension that starts at our view controller', async () => {
        const extension = targetNamed('MayflyMessages');
        expect(unquoted(extension.productType)).toBe(
            'com.apple.product-type.app-extension.messages',
        );
        expect(foldersOf(extension)).toEqual(['messages']);

        const embedded = targetNamed('Mayfly')
            .buildPhases.flatMap(({ value }) => objects.PBXCopyFilesBuildPhase[value]?.files ?? [])
            .map(({ value }) => objects.PBXBuildFile[value].fileRef);
        expect(embedded).toEqual([extension.productReference]);

        for (const settings of settingsOf(extension)) {
            expect(unquoted(settings.PRODUCT_BUNDLE_IDENTIFIER)).toBe(`${APP_ID}.imessage`);
            expect((await plistAt(settings.INFOPLIST_FILE)).NSExtension).toEqual({
                NSExtensionPointIdentifier: 'com.apple.message-payload-provider',
                NSExtensionPrincipalClass: '$(PRODUCT_MODULE_NAME).MessagesViewController',
            });
        }
        expect(await project.read('targets/messages/MessagesViewController.swift')).toContain(
            'class MessagesViewController: MSMessagesAppViewController',
        );
    });

    test('puts the app and the extension in one app group', async () => {
        for (const settings of ['Mayfly', 'MayflyMessages'].map(targetNamed).flatMap(settingsOf)) {
            const entitlements = await plistAt(settings.CODE_SIGN_ENTITLEMENTS);
            expect(entitlements[APP_GROUPS]).toEqual([`group.${APP_ID}`]);
        }
    });

    test('gives the extension the icon set that it names, at the right sizes', async () => {
        const [settings] = settingsOf(targetNamed('MayflyMessages'));
        const name = unquoted(settings.ASSETCATALOG_COMPILER_APPICON_NAME);
        const folder = `targets/messages/Assets.xcassets/${name}.stickersiconset`;
        const { images } = JSON.parse(await project.read(`${folder}/Contents.json`));

        expect(images).toHaveLength(13);
        for (const { filename, size, scale } of images) {
            const { width, height } = await getPngInfo(path.join(project.dir, folder, filename));
            expect([width, height]).toEqual(size.split('x').map((side) => side * parseInt(scale)));
        }
    });

    test('compiles the App Intent into the app, and not into the extension', async () => {
        expect(foldersOf(targetNamed('Mayfly'))).toContain('../native/ios');
        const properties = JSON.parse(await project.read('ios/Podfile.properties.json'));
        expect(properties['expo.inlineModules.watchedDirectories']).toContain('native/ios');

        const intent = await project.read('native/ios/SendConfidentialMessage.swift');
        expect(intent).toContain('struct SendConfidentialMessage: AppIntent');
        // Siri drops a phrase that lacks the app's name.
        const phrases = /phrases: \[(.*?)\]/s.exec(intent)[1].match(/".*"/g);
        phrases.forEach((phrase) => expect(phrase).toContain('\\(.applicationName)'));
    });
});

describe('the Android project', () => {
    const activities = async () => (await project.readManifest()).application[0].activity;
    const activityFor = async (action) =>
        (await activities()).find((activity) =>
            activity['intent-filter']?.some((filter) =>
                filter.action.some(
                    ({ $ }) => $['android:name'] === `android.intent.action.${action}`,
                ),
            ),
        );

    const sourceOf = async (className) => {
        const parts = className.split('.');
        const source = await project.read(`native/android/${parts.at(-1)}.kt`);
        expect(source).toContain(`package ${parts.slice(0, -1).join('.')}\n`);
        return source;
    };

    test.each(['PROCESS_TEXT', 'SEND'])('offers "Seal with Mayfly" for %s', async (action) => {
        const activity = await activityFor(action);
        expect(activity.$).toMatchObject({
            'android:label': 'Seal with Mayfly',
            'android:exported': 'true',
            'android:excludeFromRecents': 'true',
        });
        // An activity in a task of its own could not return the link.
        expect(activity.$).not.toHaveProperty(['android:launchMode']);
        expect(activity['intent-filter'][0].data).toEqual([
            { $: { 'android:mimeType': 'text/plain' } },
        ]);
        expect(await sourceOf(activity.$['android:name'])).toContain(': Activity()');
        expect(await project.read('android/gradle.properties')).toMatch(
            /^expo\.inlineModules\.watchedDirectories=.*"native\/android"/m,
        );
    });

    test('declares CREATE_MESSAGE, with the dictation in extras and not in a URL', async () => {
        const [{ $: named }] = (await activityFor('MAIN'))['meta-data'];
        expect(named['android:name']).toBe('android.app.shortcuts');
        const file = `android/app/src/main/res/${named['android:resource'].slice(1)}.xml`;
        const { shortcuts } = await XML.parseXMLAsync(await project.read(file));
        const [capability] = shortcuts.capability;
        const [intent] = capability.intent;

        expect(capability.$['android:name']).toBe('actions.intent.CREATE_MESSAGE');
        expect(intent).not.toHaveProperty('url-template');
        expect(intent.$['android:targetPackage']).toBe(APP_ID);
        expect(intent.$['android:targetClass']).toBe((await activityFor('SEND')).$['android:name']);
        expect(intent.parameter.map(({ $ }) => $['android:name'])).toEqual([
            'message.recipient.name',
            'message.text',
        ]);
        const source = await sourceOf(intent.$['android:targetClass']);
        intent.parameter.forEach(({ $ }) =>
            expect(source).toContain(`extra("${$['android:key']}")`),
        );
    });
});

test('the native shell neither logs nor does cryptography', async () => {
    const files = (await Promise.all(['native', 'targets'].map(listed)))
        .flat()
        .filter((file) => /\.(swift|kt)$/.test(file));

    expect(files).toHaveLength(6);
    for (const file of files) {
        expect(await readFile(file, 'utf8')).not.toMatch(
            /\b(NSLog|os_log|print(ln)?|Log\.\w)\(|crypto/i,
        );
    }
});

async function listed(folder) {
    const root = path.join(project.dir, folder);
    return (await readdir(root, { recursive: true })).map((file) => path.join(root, file));
}
