import { FORMATS } from '@mayfly/protocol/attachments';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { v4 as newId } from 'uuid';

import { log } from '../logger';

// Where the pickers, the photo encoder and the recorder leave plaintext copies, in the cache.
const LEFTOVER_FOLDERS = [
    'ImagePicker',
    'DocumentPicker',
    'ImageManipulator',
    'ExpoAudio',
    'Audio',
];
// What iOS keeps in tmp for a download or a web view that may be running.
const IN_USE = /^(CFNetwork|WebKit|com\.apple\.WebKit)/;

const scratchFolder = () => new Directory(Paths.cache, 'scratch');
// Not the cache: the system empties that when it likes.
const queueFolder = () => new Directory(Paths.document, 'queue');

const erase = (entry) => {
    try {
        if (entry.exists) {
            entry.delete();
        }
    } catch (error) {
        log.warn('A file is left for the next sweep', error);
    }
};

const newFileIn = (folder, name) => {
    folder.create({ intermediates: true, idempotent: true });
    return new File(folder, name);
};

const listed = (folder) => (folder.exists ? folder.list() : []);

/** Players choose their parser by the ending. */
const scratchName = (format) =>
    `${newId()}.${Object.keys(FORMATS).find((ending) => FORMATS[ending] === format) ?? 'bin'}`;

const fileOf = (native) => ({
    native,
    uri: native.uri,
    size: native.size,
    read: async (offset, length) => {
        const handle = native.open(FileMode.ReadOnly);
        try {
            handle.offset = offset;
            return handle.readBytes(length);
        } finally {
            handle.close();
        }
    },
    remove: () => erase(native),
});

const createWriter = (native) => {
    native.create({ overwrite: true });
    let handle = native.open(FileMode.WriteOnly);
    const close = () => {
        const closing = handle;
        handle = null;
        closing?.close();
    };
    return {
        write: (bytes) => handle.writeBytes(bytes),
        finish: async () => {
            close();
            return fileOf(native);
        },
        abort: () => {
            erase(native);
            close();
        },
    };
};

const sweepLeftovers = () => {
    LEFTOVER_FOLDERS.forEach((name) => erase(new Directory(Paths.cache, name)));
    // iOS's own pickers copy documents and camera videos to tmp before Expo copies them again.
    if (Platform.OS === 'ios') {
        listed(new Directory(Paths.document.parentDirectory, 'tmp'))
            .filter(({ name }) => !IN_USE.test(name))
            .forEach(erase);
    }
};

const scratch = {
    create: (format) => createWriter(newFileIn(scratchFolder(), scratchName(format))),

    /** Gives `fill` a place to write, and resolves to the file, or leaves none. */
    receive: async (fill, format) => {
        const native = newFileIn(scratchFolder(), scratchName(format));
        try {
            await fill(native);
            return fileOf(native);
        } catch (error) {
            erase(native);
            throw error;
        }
    },

    /** Takes over what a picker, the encoder or the recorder made, and erases their other copies. */
    adopt: (uri, format) =>
        scratch.receive((native) => new File(uri).move(native), format).finally(sweepLeftovers),

    sweepLeftovers,
    clear: () => {
        erase(scratchFolder());
        sweepLeftovers();
    },
};

/** The `files` port: plaintext in `scratch`, which every launch empties, and ciphertext in `queue`. */
export const files = {
    scratch,
    queue: {
        create: (id) => createWriter(newFileIn(queueFolder(), id)),
        get: async (id) => {
            const native = new File(queueFolder(), id);
            return native.exists ? fileOf(native) : null;
        },
        remove: async (id) => erase(new File(queueFolder(), id)),
        list: async () => listed(queueFolder()).map(({ name }) => name),
    },
    clear: async () => {
        scratch.clear();
        erase(queueFolder());
    },
};
