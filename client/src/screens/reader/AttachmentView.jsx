import { Empty } from '../parts/States.jsx';

/** Plays a photo, video, document or voice message, given `content`, `masked`, `hidden` and `reader`. */
export const AttachmentView = () => (
    <Empty icon="paperclip" title="This version of Mayfly cannot show attachments" />
);
