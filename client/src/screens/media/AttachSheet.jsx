import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../parts/Banner.jsx';
import { MESSAGE_KINDS } from '../parts/kinds.js';
import { Sheet } from '../parts/Overlay.jsx';
import { GUTTER } from '../parts/themes.js';
import { Choices } from './Choices.jsx';
import { Review } from './Review.jsx';
import { VoiceRecorder } from './VoiceRecorder.jsx';

/** One sheet for every step: iOS drops a modal or a picker that opens while another closes. */
export const AttachSheet = ({ attaching, onSent }) => {
    const { step, draft, checking, error } = attaching;
    const [isRecording, setRecording] = useState(false);
    const [isAsking, setAsking] = useState(false);
    // A file can be picked again, but a stray tap must not lose a recording.
    const hasTake = isRecording || draft?.type === 'voice';
    const title = step === 'choosing' ? 'Attach' : MESSAGE_KINDS[draft?.type ?? 'voice'].name;

    return (
        <Sheet title={title} onDismiss={hasTake ? () => setAsking(true) : attaching.close}>
            {hasTake && isAsking && (
                <View style={styles.question}>
                    <Banner tone="warning" action={{ label: 'Discard', onPress: attaching.close }}>
                        This recording has not been sent.
                    </Banner>
                </View>
            )}
            {step === 'choosing' && (
                <Choices checking={checking} error={error} onChoose={attaching.choose} />
            )}
            {step === 'recording' && (
                <VoiceRecorder
                    error={error}
                    onRecorded={attaching.recorded}
                    onRecording={(isOn) => {
                        setRecording(isOn);
                        setAsking(false);
                    }}
                />
            )}
            {step === 'reviewing' && (
                <Review
                    draft={draft}
                    error={error}
                    onRefuse={attaching.again}
                    onAgain={() => attaching.again()}
                    onSend={() => {
                        attaching.send();
                        onSent();
                    }}
                />
            )}
        </Sheet>
    );
};

const styles = StyleSheet.create({ question: { paddingHorizontal: GUTTER, paddingBottom: 12 } });
