// These fail at import without their native halves.
jest.mock('expo-audio', () => ({ RecordingPresets: { HIGH_QUALITY: {} } }));
jest.mock('expo-video', () => ({}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
