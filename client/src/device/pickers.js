import { FORMATS } from '@mayfly/protocol/attachments';
import { MAX_VIDEO_SECONDS } from '@mayfly/protocol/limits';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import { getDocumentAsync } from 'expo-document-picker';
import {
    launchCameraAsync,
    launchImageLibraryAsync,
    requestCameraPermissionsAsync,
    VideoExportPreset,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { files } from '../storage/files';
import { denied, requirePermission } from './permissions';

export const HAS_CAMERA = true;

const OPTIONS = {
    photo: { mediaTypes: ['images'], quality: 1 },
    // iPhones record HEVC, which many browsers cannot play, so iOS converts it.
    video: {
        mediaTypes: ['videos'],
        videoMaxDuration: MAX_VIDEO_SECONDS,
        videoExportPreset: VideoExportPreset.H264_1280x720,
    },
};

const fromCamera = async (type) => {
    await requirePermission(requestCameraPermissionsAsync, 'the camera');
    // Android's camera is another app, with its own leave to use the microphone.
    if (type === 'video' && Platform.OS === 'ios') {
        await requirePermission(requestRecordingPermissionsAsync, 'the microphone');
    }
    return launchCameraAsync(OPTIONS[type]);
};

// The system's photo picker shows the library without giving the app access to it.
const launch = (type, camera) => {
    if (type === 'document') {
        return getDocumentAsync();
    }
    return camera ? fromCamera(type) : launchImageLibraryAsync(OPTIONS[type]);
};

/** Resolves to `{file, name}`, or to null if the user backs out. */
export const pick = async (type, { camera }) => {
    try {
        const [asset] = (await launch(type, camera)).assets ?? [];
        if (!asset) {
            return null;
        }
        const format = type === 'video' ? FORMATS.mp4 : null;
        return { file: await files.scratch.adopt(asset.uri, format), name: asset.name };
    } catch (error) {
        throw /^ERR_.*PERMISSION/.test(error.code) ? denied('your photos') : error;
    } finally {
        files.scratch.sweepLeftovers();
    }
};
