const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const DATABASE_MB = 256;

/** Android caps AsyncStorage at 6 MB, which a few dozen long messages in the outbox could fill. */
module.exports = (config) =>
    withGradleProperties(config, (project) => {
        AndroidConfig.BuildProperties.updateAndroidBuildProperty(
            project.modResults,
            'AsyncStorage_db_size_in_MB',
            String(DATABASE_MB),
        );
        return project;
    });
