import { files } from '../storage/files';
import { loadViewer } from './pdf/PdfEngine';
import { redraw } from './photos';
import { createTransfers } from './transfers';

/** The ports that only attachments need. */
export const loadAttachmentPorts = async () => ({
    files,
    transfers: createTransfers(files),
    media: { redraw, loadViewer },
});
