const { readdirSync } = require('node:fs');
const path = require('node:path');

const CLIENT = path.dirname(__dirname);
const NATIVES = path.join(__dirname, 'natives');
const BABEL_PATTERN = '\\.[jt]sx?$';

// Packages that ship only JSX, Flow or ES modules.
const UNCOMPILED = [
    '@?react-native[\\w-]*',
    '@?expo[\\w-]*',
    '@react-navigation',
    'standard-navigation',
    '@openspacelabs',
    '@exodus',
    '@noble',
    'htmlparser2',
    'entities',
    'dom(handler|utils|elementtype|-serializer)',
    'unicode-segmenter',
    'uuid',
];

/** The app under jest-expo's preset for one phone. Only the files in natives/ stand in for anything. */
const phoneProject = (platform) => {
    const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
    // As Metro compiles it. Without the engine, Babel rewrites syntax that Hermes has, slowly.
    const caller = { ...preset.transform[BABEL_PATTERN][1].caller, engine: 'hermes' };
    return {
        ...preset,
        displayName: platform,
        rootDir: CLIENT,
        roots: ['<rootDir>/src'],
        testMatch: ['<rootDir>/src/**/*.spec.jsx'],
        resolver: path.join(__dirname, 'resolver.cjs'),
        transform: {
            ...preset.transform,
            [BABEL_PATTERN]: [
                'babel-jest',
                { caller, configFile: path.join(CLIENT, 'babel.config.js') },
            ],
        },
        transformIgnorePatterns: [
            `/node_modules/(?!(${UNCOMPILED.join('|')})/)`,
            // Several of those packages also ship a build that Node runs as it is.
            '/lib/commonjs/.*\\.js$',
            ...preset.transformIgnorePatterns.slice(1),
        ],
        // Its React Native build needs XMLHttpRequest.
        moduleNameMapper: { ...preset.moduleNameMapper, '^axios$': require.resolve('axios') },
        setupFiles: [
            ...preset.setupFiles,
            ...readdirSync(NATIVES).map((file) => path.join(NATIVES, file)),
        ],
        setupFilesAfterEnv: [path.join(__dirname, 'setUp.js')],
        // Each lookup of a global is slow in Jest's sandbox, and tweetnacl makes millions.
        sandboxInjectedGlobals: ['Math', 'Float64Array'],
    };
};

module.exports = ['ios', 'android'].map(phoneProject);
