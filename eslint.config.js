import babelParser from '@babel/eslint-parser';
import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TESTS = ['**/*.spec.{js,jsx}', '**/testing/**'];

/** Imports run one way; each entry names what a folder may not reach. */
const forbid = (files, regex, message) => ({
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
});

const SEALING = '^tweetnacl|^@mayfly/protocol/sealing';

export default [
    { ignores: ['**/dist/', '**/.expo/', 'client/ios/', 'client/android/', 'data/'] },
    js.configs.recommended,
    {
        files: ['**/*.{js,jsx,cjs,mjs}'],
        languageOptions: { globals: globals.node },
        rules: {
            eqeqeq: ['error', 'always', { null: 'ignore' }],
            'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
            'no-var': 'error',
            'prefer-const': 'error',
        },
    },
    {
        files: ['server/**/*.js'],
        languageOptions: {
            parser: babelParser,
            parserOptions: {
                requireConfigFile: false,
                babelOptions: {
                    configFile: false,
                    babelrc: false,
                    parserOpts: { plugins: ['decorators-legacy'] },
                },
            },
        },
    },
    {
        files: ['client/**/*.{js,jsx}'],
        plugins: { react, 'react-hooks': reactHooks },
        languageOptions: {
            parserOptions: { ecmaFeatures: { jsx: true } },
            globals: { ...globals.browser, __DEV__: 'readonly' },
        },
        rules: {
            'react/jsx-key': 'error',
            'react/jsx-no-undef': 'error',
            'react/jsx-uses-vars': 'error',
            'react/no-danger': 'error',
            'react-hooks/exhaustive-deps': 'error',
            'react-hooks/rules-of-hooks': 'error',
        },
    },
    { files: ['acceptance/**', 'pages/**'], languageOptions: { globals: globals.browser } },
    { files: TESTS, languageOptions: { globals: globals.jest } },
    {
        files: ['{client,protocol,server,pages}/src/**'],
        ignores: [...TESTS, '**/logger.js'],
        rules: { 'no-console': 'error' },
    },
    forbid(['protocol/src/**'], '^node:|^react|^expo|/(client|server)/', 'protocol does no I/O.'),
    forbid(
        ['client/src/messaging/**'],
        '^node:|^react|^@react|^expo|^axios|^socket\\.io|\\.\\./(screens|network|storage|device)/',
        'messaging is headless: App.js hands it network, storage and device.',
    ),
    forbid(
        ['client/src/screens/**'],
        '^axios|^socket\\.io|\\.\\./(network|storage)/',
        'Screens reach the network and storage through messaging.',
    ),
    forbid(['server/src/**'], SEALING, 'The server never imports sealing.'),
    forbid(
        ['server/src/{controllers,gateways}/**'],
        `${SEALING}|mongoose|\\.\\./database/`,
        'Controllers and gateways reach the database through services.',
    ),
    forbid(
        ['server/src/services/**'],
        `${SEALING}|\\.\\./(controllers|gateways)/`,
        'Services know nothing of controllers and gateways.',
    ),
    forbid(
        ['server/src/database/**'],
        `${SEALING}|\\.\\./(controllers|gateways|services)/`,
        'The database layer imports nothing above it.',
    ),
];
