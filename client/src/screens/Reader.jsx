import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { UNMIRRORED, useGuard, useScreenReader } from '../device/readerInput';
import { selectNameOf } from '../messaging/views/people.js';
import { useMessenger, useMessengerState } from './parts/messenger.jsx';
import { COLUMN_WIDTH } from './parts/themes.js';
import { AttachmentView } from './reader/AttachmentView.jsx';
import { Explanation } from './reader/Explanation.jsx';
import { ReaderHeader } from './reader/ReaderHeader.jsx';
import { Cover, Failure, Preparing } from './reader/ReaderStates.jsx';
import { TextView } from './reader/TextView.jsx';
import { READER_THEME } from './reader/theme.js';

// All but the countdown, which changes at every touch and concerns only the ring.
const selectView = ({ idleUntil, ...view }) => view;

const Visit = ({ reader, senderName, navigation }) => {
    const { phase, shielded, hidden, content, progress, error } = useStore(
        reader.store,
        useShallow(selectView),
    );
    const guard = useGuard(reader.touch);
    // A screen reader can take minutes over a whole text without one touch. Each step is a touch.
    const readsByLine = useScreenReader() || !shielded;

    useEffect(() => {
        if (phase === 'closed' && navigation.canGoBack()) {
            navigation.goBack();
        }
    }, [phase, navigation]);

    return (
        <SafeAreaView testID="reader" style={styles.screen} {...guard}>
            <View style={styles.column}>
                <ReaderHeader
                    reader={reader}
                    title={senderName}
                    isOpen={phase === 'open'}
                    shielded={shielded}
                />
                <View style={styles.body}>
                    {phase === 'explaining' && (
                        <Explanation onProceed={reader.proceed} onLeave={reader.close} />
                    )}
                    {phase === 'preparing' && <Preparing progress={progress} />}
                    {phase === 'failed' && (
                        <Failure
                            error={error}
                            onRetry={reader.proceed}
                            onLeave={reader.close}
                            onCheck={(userId) => navigation.replace('ContactDetail', { userId })}
                        />
                    )}
                    {content?.type === 'text' && (
                        <TextView
                            text={content.text}
                            masked={readsByLine}
                            hidden={hidden}
                            onUse={reader.touch}
                        />
                    )}
                    {content && content.type !== 'text' && (
                        <AttachmentView
                            content={content}
                            masked={!shielded}
                            hidden={hidden}
                            reader={reader}
                        />
                    )}
                    {content && hidden && <Cover />}
                </View>
            </View>
        </SafeAreaView>
    );
};

/** Shows one message, once. It must be a pushed screen: a modal is outside the shield. */
export const Reader = ({ navigation, route }) => {
    const { conversationId, messageId } = route.params;
    const messenger = useMessenger();
    const [reader, setReader] = useState(null);
    // The message leaves the store as soon as it opens.
    const [senderId] = useState(
        () => messenger.store.getState().messages[conversationId]?.[messageId]?.senderId,
    );
    const senderName = useMessengerState((state) =>
        senderId ? selectNameOf(state)(senderId) : 'Sealed message',
    );

    useEffect(() => {
        const visit = messenger.reading.begin({ conversationId, messageId });
        setReader(visit);
        return visit.release;
    }, [messenger, conversationId, messageId]);

    return (
        <ThemeProvider theme={READER_THEME}>
            <StatusBar style="light" />
            {reader && <Visit reader={reader} senderName={senderName} navigation={navigation} />}
        </ThemeProvider>
    );
};

const styles = StyleSheet.create({
    screen: { flex: 1, alignItems: 'center', backgroundColor: READER_THEME.colors.background },
    column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH },
    body: { ...UNMIRRORED, flex: 1 },
});
