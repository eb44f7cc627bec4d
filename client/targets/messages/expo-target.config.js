const APP_GROUPS = 'com.apple.security.application-groups';

module.exports = (config) => ({
    type: 'imessage',
    name: 'MayflyMessages',
    displayName: config.name,
    deploymentTarget: '16.4',
    frameworks: ['Messages', 'WebKit'],
    entitlements: { [APP_GROUPS]: config.ios.entitlements[APP_GROUPS] },
});
