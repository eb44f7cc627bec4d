import { FORMATS } from '@mayfly/protocol/attachments';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Text, useTheme } from 'react-native-paper';

import { PdfEngine } from '../../device/pdf/PdfEngine';
import { usePlayer } from '../../device/player';
import { problem } from '../../messaging/attachments/problems.js';
import { Banner, Problem } from '../parts/Banner.jsx';
import { Button } from '../parts/Button.jsx';
import { Note } from '../parts/Note.jsx';
import { GUTTER } from '../parts/themes.js';
import { counted } from '../parts/words.js';
import { formatSize } from './format.js';
import { Picture } from './Picture.jsx';
import { PlayerControls } from './PlayerControls.jsx';

const Frame = ({ children }) => (
    <View style={[styles.frame, { backgroundColor: useTheme().colors.row }]}>{children}</View>
);

const Playback = ({ draft, onRefuse }) => {
    const player = usePlayer(draft.file.uri);
    const refuse = useEffectEvent(() => onRefuse(problem('movie_damaged')));
    useEffect(() => {
        if (player.failed) {
            refuse();
        }
    }, [player.failed]);
    return (
        <View>
            {draft.type === 'video' && <Frame>{player.picture}</Frame>}
            <PlayerControls player={player} />
        </View>
    );
};

/** The last look before Send. It uses Reader's own viewers, so what fails here is never sent. */
export const Review = ({ draft, error, onSend, onRefuse, onAgain }) => {
    const { type, format, file, name, source, excerpt, isWord } = draft;
    const [firstPage, setFirstPage] = useState(null);
    const isPdf = format === FORMATS.pdf;
    const facts = [
        firstPage && counted(firstPage.count, 'page'),
        formatSize(source.size),
        'opens once',
    ];

    return (
        <View style={styles.review}>
            {format.startsWith('image/') && (
                <Frame>
                    <Picture uri={file.uri} label="The photo to send" />
                </Frame>
            )}
            {(type === 'video' || type === 'voice') && (
                <Playback draft={draft} onRefuse={onRefuse} />
            )}
            {isPdf && (
                <Frame>
                    <PdfEngine
                        file={file}
                        page={1}
                        onPage={setFirstPage}
                        onFailed={(code) => onRefuse(problem(code))}
                    />
                    {firstPage ? (
                        <Picture uri={firstPage.uri} label="The first page" />
                    ) : (
                        <ActivityIndicator aria-label="Checking" />
                    )}
                </Frame>
            )}
            {excerpt && (
                <Frame>
                    <Text numberOfLines={9} style={styles.excerpt}>
                        {excerpt}
                    </Text>
                </Frame>
            )}
            <View>
                {name && <Text variant="titleMedium">{name}</Text>}
                <Note>{facts.filter(Boolean).join(' · ')}</Note>
            </View>
            {isWord && (
                <Banner>
                    Only the words are sent. To keep pictures, numbering and layout, save it as a
                    PDF.
                </Banner>
            )}
            <Problem error={error} />
            <View style={styles.actions}>
                <Button mode="outlined" style={styles.action} onPress={onAgain}>
                    {type === 'voice' ? 'Re-record' : 'Change'}
                </Button>
                <Button style={styles.action} disabled={isPdf && !firstPage} onPress={onSend}>
                    Send
                </Button>
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    review: { paddingHorizontal: GUTTER, gap: 12 },
    frame: { height: 220, justifyContent: 'center', borderRadius: 12, overflow: 'hidden' },
    excerpt: { flex: 1, margin: GUTTER, lineHeight: 20 },
    actions: { flexDirection: 'row', gap: 12 },
    action: { flex: 1 },
});
