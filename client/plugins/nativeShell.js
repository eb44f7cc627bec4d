/** Compiles native/ into the app itself, which is where iOS looks for an App Intent. */
module.exports = (config) => ({
    ...config,
    experiments: {
        ...config.experiments,
        inlineModules: { watchedDirectories: ['native/ios', 'native/android'] },
    },
});
