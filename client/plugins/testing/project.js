import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import plist from '@expo/plist';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';

import paths from '../../../testing/paths.cjs';

const GENERATED = /[\\/]client[\\/](ios|android|dist|\.expo|node_modules)$/;

/** Runs Expo's command line in `cwd`, without a network. */
export const runExpo = (cwd, args, env = {}) =>
    promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
        cwd,
        env: {
            ...process.env,
            CI: '1',
            EXPO_OFFLINE: '1',
            EXPO_NO_TELEMETRY: '1',
            NODE_ENV: 'production',
            ...env,
        },
    });

/** Generates both native projects in a throwaway copy of the client. Paths are relative to it. */
export const prebuild = async (env) => {
    const root = await mkdtemp(path.join(tmpdir(), 'mayfly-prebuild-'));
    const dir = path.join(root, 'client');
    const remove = () => rm(root, { recursive: true, force: true });
    try {
        await cp(paths.fromRoot('client'), dir, {
            recursive: true,
            filter: (source) => !GENERATED.test(source),
        });
        await symlink(paths.fromRoot('node_modules'), path.join(root, 'node_modules'));
        await runExpo(dir, ['prebuild', '--no-install'], env);
    } catch (error) {
        await remove();
        throw error;
    }
    const read = (file) => readFile(path.join(dir, file), 'utf8');
    return {
        dir,
        read,
        remove,
        readPlist: async (file) => plist.parse(await read(file)),
        readManifest: async (variant = 'main') => {
            const file = path.join(dir, 'android/app/src', variant, 'AndroidManifest.xml');
            return (await AndroidConfig.Manifest.readAndroidManifestAsync(file)).manifest;
        },
        xcodeProject: () => IOSConfig.XcodeUtils.getPbxproj(dir),
    };
};
