import { FORMATS } from '@mayfly/protocol/attachments';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { files } from '../storage/files';
import { JPEG_QUALITY, sizeToSend } from './photoSize';

/** A new file with only the picture's pixels. The manipulator turns it upright as it loads. */
export const redraw = async (file, format) => {
    const context = ImageManipulator.manipulate(file.uri);
    const natives = [context];
    const render = async () => {
        natives.push(await context.renderAsync());
        return natives.at(-1);
    };
    try {
        let image = await render();
        const size = sizeToSend(image);
        if (size.width !== image.width || size.height !== image.height) {
            context.resize(size);
            image = await render();
        }
        const { uri } = await image.saveAsync({
            format: format === FORMATS.png ? SaveFormat.PNG : SaveFormat.JPEG,
            compress: JPEG_QUALITY,
        });
        return await files.scratch.adopt(uri, format);
    } finally {
        natives.forEach((native) => native.release());
    }
};
