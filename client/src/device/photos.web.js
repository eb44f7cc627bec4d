import { FORMATS } from '@mayfly/protocol/attachments';

import { files } from '../storage/files';
import { JPEG_QUALITY, sizeToSend } from './photoSize';

/** A new file with only the picture's pixels. Decoding turns it upright. */
export const redraw = async (file, format) => {
    const bitmap = await createImageBitmap(file.blob);
    try {
        const { width, height } = sizeToSend(bitmap);
        const canvas = new OffscreenCanvas(width, height);
        const context = canvas.getContext('2d');
        if (format === FORMATS.jpeg) {
            context.fillStyle = 'white';
            context.fillRect(0, 0, width, height);
        }
        context.imageSmoothingQuality = 'high';
        context.drawImage(bitmap, 0, 0, width, height);
        const blob = await canvas.convertToBlob({ type: format, quality: JPEG_QUALITY });
        return files.scratch.adopt(blob);
    } finally {
        bitmap.close();
    }
};
