const withAppleTargets = require('@bacons/apple-targets/app.plugin');
const { withXcodeProjectBeta } = require('@bacons/apple-targets/build/with-bacons-xcode');

const TARGET = 'MayflyMessages';

// apple-targets makes a plain app extension, which Messages would not list.
const markForMessages = (config) => {
    const { targets } = config.modResults.rootObject.props;
    targets.find(({ props }) => props.name === TARGET).props.productType =
        'com.apple.product-type.app-extension.messages';
    return config;
};

/** Adds targets/messages, and the app group through which it learns the server's address. */
module.exports = (config) => {
    config.ios.entitlements = {
        ...config.ios.entitlements,
        'com.apple.security.application-groups': [`group.${config.ios.bundleIdentifier}`],
    };
    // Of two changes to one file, the one that is registered first runs last.
    return withAppleTargets(withXcodeProjectBeta(config, markForMessages));
};
