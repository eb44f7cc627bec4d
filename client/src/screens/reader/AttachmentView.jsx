import { FORMATS } from '@mayfly/protocol/attachments';
import { StyleSheet } from 'react-native';

import { Note } from '../parts/Note.jsx';
import { PdfView } from './attachments/PdfView.jsx';
import { PictureView } from './attachments/PictureView.jsx';
import { PlayerView } from './attachments/PlayerView.jsx';
import { TextDocument } from './attachments/TextDocument.jsx';

const VIEWS = {
    [FORMATS.jpeg]: PictureView,
    [FORMATS.png]: PictureView,
    [FORMATS.pdf]: PdfView,
    [FORMATS.txt]: TextDocument,
};

/** Plays a photo, video, document or voice message. Nothing in it leads out of Reader. */
export const AttachmentView = ({ content, masked, hidden, reader }) => {
    const View = VIEWS[content.format] ?? PlayerView;
    return (
        <>
            {content.name && (
                <Note centered numberOfLines={2} selectable={false} style={styles.name}>
                    {hidden ? ' ' : content.name}
                </Note>
            )}
            <View
                {...content}
                masked={masked}
                hidden={hidden}
                onUse={reader.touch}
                onPlaying={reader.setPlaying}
            />
        </>
    );
};

const styles = StyleSheet.create({ name: { paddingHorizontal: 16, paddingVertical: 8 } });
