import { MEGABYTE } from '@mayfly/protocol/attachments';
import {
    FREE_ATTACHMENTS,
    MAX_ATTACHMENT_BYTES,
    MAX_VIDEO_SECONDS,
    MAX_VOICE_SECONDS,
} from '@mayfly/protocol/limits';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { HAS_CAMERA } from '../../device/pickers';
import { selectAttachmentsLeft } from '../../messaging/attachments/attachments.js';
import { useMessengerState } from '../parts/messenger.jsx';
import { Note } from '../parts/Note.jsx';
import { Row } from '../parts/Row.jsx';
import { GUTTER } from '../parts/themes.js';
import { AttachProblem } from './AttachProblem.jsx';

const upTo = (seconds) => `Up to ${seconds / 60} minutes`;

const CHOICES = [
    { type: 'photo', icon: 'image-outline', title: 'Photo' },
    { type: 'photo', icon: 'camera-outline', title: 'Take a photo', camera: true },
    { type: 'video', icon: 'movie-outline', title: 'Video', detail: upTo(MAX_VIDEO_SECONDS) },
    { type: 'video', icon: 'video-outline', title: 'Record a video', camera: true },
    {
        type: 'document',
        icon: 'file-document-outline',
        title: 'Document',
        detail: 'PDF, Word, text or image',
    },
    { type: 'voice', icon: 'microphone-outline', title: 'Voice', detail: upTo(MAX_VOICE_SECONDS) },
].filter(({ camera }) => HAS_CAMERA || !camera);

/** `checking` is the choice whose file is being prepared. */
export const Choices = ({ checking, error, onChoose }) => {
    const left = useMessengerState(selectAttachmentsLeft);
    return (
        <>
            {error && (
                <View style={styles.problem}>
                    <AttachProblem error={error} />
                </View>
            )}
            {CHOICES.map((choice) => (
                <Row
                    plain
                    key={choice.title}
                    icon={choice.icon}
                    title={choice.title}
                    detail={choice === checking ? 'Checking the file…' : choice.detail}
                    right={choice === checking && <ActivityIndicator aria-label="Checking" />}
                    disabled={Boolean(checking)}
                    onPress={() => onChoose(choice)}
                />
            ))}
            <Note small style={styles.note}>
                {`Up to ${MAX_ATTACHMENT_BYTES / MEGABYTE} MB. Photos and videos go without their location.`}
                {left !== null &&
                    `\n${left} of ${FREE_ATTACHMENTS} free attachments left. Each comes back after a week.`}
            </Note>
        </>
    );
};

const styles = StyleSheet.create({
    problem: { paddingHorizontal: GUTTER, paddingBottom: 8 },
    note: { paddingHorizontal: GUTTER, paddingTop: 8 },
});
