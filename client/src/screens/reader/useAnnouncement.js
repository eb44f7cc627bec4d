import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say `words` when they change. In a browser, `role="status"` does it. */
export const useAnnouncement = (words) =>
    useEffect(() => {
        if (words) {
            AccessibilityInfo.announceForAccessibility(words);
        }
    }, [words]);
