const { withPlugins } = require('expo/config-plugins');

/** The pickers, the recorder and the players. */
module.exports = (config) =>
    withPlugins(config, [
        [
            'expo-image-picker',
            {
                photosPermission: 'Mayfly uses the photos and videos that you choose to send.',
                cameraPermission: 'Mayfly uses the camera for photos and videos that you send.',
                microphonePermission: 'Mayfly records the voice messages and videos that you send.',
            },
        ],
        ['expo-audio', { enableBackgroundPlayback: false }],
        ['expo-video', { supportsBackgroundPlayback: false, supportsPictureInPicture: false }],
    ]);
