const { withPlugins } = require('expo/config-plugins');

/** The ways in from outside the app: docs/extensions.md. */
module.exports = (config) =>
    withPlugins(config, [
        require('./nativeShell'),
        require('./messagesExtension'),
        require('./messagesIcon'),
        require('./textEntrances'),
        require('./assistantCapability'),
    ]);
