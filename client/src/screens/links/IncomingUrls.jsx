import { StackActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

import { handoff } from '../../device/handoff';
import { isReading } from '../parts/isReading.js';
import { useMessenger, useMessengerState } from '../parts/messenger.jsx';
import { destinationOfHandoff, destinationOfUrl } from './destinations.js';

// The system repeats the URL that launched the app whenever it is asked, as after a sign-out.
let isLaunchUrlTaken = false;

/** Leads deep links, shared text and dictation to their screens. */
export const IncomingUrls = ({ navigation }) => {
    const messenger = useMessenger();
    const isSignedIn = useMessengerState(({ phase }) => phase === 'ready');
    const [waiting, setWaiting] = useState(null);

    useEffect(() => {
        const onUrl = (url) => {
            const destination = destinationOfUrl(messenger.links, url);
            if (destination) {
                setWaiting(destination);
            }
        };
        if (!isLaunchUrlTaken) {
            isLaunchUrlTaken = true;
            Linking.getInitialURL().then(onUrl);
        }
        const urls = Linking.addEventListener('url', ({ url }) => onUrl(url));
        const stop = handoff.subscribe((item) =>
            setWaiting(destinationOfHandoff(messenger.links, item)),
        );
        handoff.shareServer(messenger.serverUrl);
        return () => {
            urls.remove();
            stop();
        };
    }, [messenger]);

    useEffect(() => {
        const kept = isSignedIn && messenger.links.takeKept();
        if (kept) {
            setWaiting(['ConfirmMessage', kept]);
        }
    }, [messenger, isSignedIn]);

    useEffect(() => {
        if (!waiting) {
            return undefined;
        }
        const go = () => {
            if (!isReading(navigation)) {
                stopListening();
                setWaiting(null);
                navigation.dispatch(StackActions.push(...waiting));
            }
        };
        const stopListening = navigation.addListener('state', go);
        go();
        return stopListening;
    }, [navigation, waiting]);

    return null;
};
