import { getDocumentAsync } from 'expo-document-picker';

import { files } from '../storage/files';

/** A phone's browser offers the camera in its own file dialog. */
export const HAS_CAMERA = false;

// Some systems know no type for these endings.
const ACCEPTED = { photo: ['image/*', '.heic', '.heif'], video: ['video/*', '.mov'] };

/** Resolves to `{file, name}`, or to null if the user backs out. */
export const pick = async (type) => {
    const { assets } = await getDocumentAsync({ type: ACCEPTED[type], base64: false });
    const [asset] = assets ?? [];
    if (!asset) {
        return null;
    }
    URL.revokeObjectURL(asset.uri);
    // Without its own type, so that no address of ours ever serves a page.
    return { file: files.scratch.adopt(asset.file.slice()), name: asset.name };
};
