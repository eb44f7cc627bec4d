import { useScreenReader } from '../../../device/readerInput';
import { TextView } from '../TextView.jsx';

/** One page of words, read as a text message is. */
export const DocumentText = ({ text, masked, hidden, onUse }) => (
    <TextView text={text} masked={useScreenReader() || masked} hidden={hidden} onUse={onUse} />
);
