import phoneProjects from './client/testing/jest-projects.cjs';

const ESM_PACKAGES = [
    'uuid',
    'unicode-segmenter',
    '@exodus',
    '@noble',
    'htmlparser2',
    'entities',
    'domhandler',
    'domutils',
    'domelementtype',
    'dom-serializer',
].join('|');

const EXPORT_SPEC = '<rootDir>/client/export.spec.js';

/** Rules, formats and the server, driven from Node. Screens run in the client's own projects. */
export const node = {
    displayName: 'node',
    testEnvironment: 'node',
    testMatch: ['<rootDir>/**/*.spec.js'],
    testPathIgnorePatterns: [
        '/node_modules/',
        '/dist/',
        '<rootDir>/(acceptance|cluster|packaging)/',
        EXPORT_SPEC,
    ],
    transform: {
        '\\.js$': [
            'babel-jest',
            {
                configFile: false,
                babelrc: false,
                presets: [['@babel/preset-env', { targets: { node: 'current' } }]],
            },
        ],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES})/)`],
    // Each lookup of a global is slow in Jest's sandbox, and tweetnacl makes millions.
    sandboxInjectedGlobals: ['Math', 'Float64Array'],
};

// It takes minutes of CPU, so it has a command of its own.
const phoneBundles = {
    ...node,
    displayName: 'export',
    testMatch: [EXPORT_SPEC],
    testPathIgnorePatterns: [],
};

export default {
    projects: [node, ...phoneProjects, phoneBundles],
    globalSetup: '<rootDir>/testing/jest-setup.js',
    globalTeardown: '<rootDir>/testing/jest-teardown.js',
    testSequencer: '<rootDir>/testing/jest-sequencer.cjs',
    testTimeout: 60_000,
};
