import { Share } from 'react-native';

/** Opens the system's share sheet. */
export const shareText = (message) => Share.share({ message });
