const { readFile, writeFile } = require('node:fs/promises');
const path = require('node:path');

const plist = require('@expo/plist').default;
const { IOSConfig, withFinalizedMod, withXcodeProject } = require('expo/config-plugins');

const DEBUG_PLIST = 'Info-Debug.plist';

const useDebugPlist = (config) => {
    const { projectName } = config.modRequest;
    const debug = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(config.modResults, {
        targetName: projectName,
        buildConfiguration: 'Debug',
    });
    debug.buildSettings.INFOPLIST_FILE = `"${projectName}/${DEBUG_PLIST}"`;
    return config;
};

// It runs after every other plugin has had its say in Info.plist.
const writeDebugPlist = async (config) => {
    const { platformProjectRoot, projectName } = config.modRequest;
    const folder = path.join(platformProjectRoot, projectName);
    const info = plist.parse(await readFile(path.join(folder, 'Info.plist'), 'utf8'));
    info.NSAppTransportSecurity.NSAllowsLocalNetworking = true;
    await writeFile(path.join(folder, DEBUG_PLIST), plist.build(info));
    return config;
};

/**
 * Expo's iOS template allows cleartext on the local network in every build. app.json turns that off,
 * and this gives the Debug build alone a copy of Info.plist with it on, for Metro and `--lan`.
 * Android's template already keeps cleartext to its debug manifests.
 */
module.exports = (config) =>
    withFinalizedMod(withXcodeProject(config, useDebugPlist), ['ios', writeDebugPlist]);
