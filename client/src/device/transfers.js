import { File } from 'expo-file-system';

/** Bytes go between a file and the network in native code, and never through JavaScript. */
export const createTransfers = (files) => ({
    upload: async ({ url, headers, file, signal, onProgress }) => {
        const { body } = await file.native.upload(url, {
            headers,
            signal,
            // A background session would save the request, and with it the token, outside the app.
            sessionType: 'foreground',
            onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent, totalBytes),
        });
        return JSON.parse(body);
    },

    download: async ({ url, headers, signal, onProgress }) => {
        const file = await files.scratch.receive((native) =>
            File.downloadFileAsync(url, native, {
                headers,
                signal,
                onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten, totalBytes),
            }),
        );
        return { ok: true, file };
    },
});
