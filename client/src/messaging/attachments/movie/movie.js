import { MEGABYTE } from '@mayfly/protocol/attachments';

import { problem } from '../problems.js';
import {
    afterTimes,
    blank,
    boxAt,
    boxesIn,
    childrenOf,
    headerOf,
    lettersAt,
    LONG_HEADER_BYTES,
} from './boxes.js';
import {
    fragmentSecondsOf,
    handlerOf,
    isAac,
    sampleRangesOf,
    unplayableCodecOf,
} from './tracks.js';

// Cameras put the location in user data, metadata keys, XMP, private boxes, tracks of their own and
// trailers. So this names what playback needs, and all else becomes zeros.
const NEEDED = {
    moov: ['mvhd', 'trak', 'mvex'],
    trak: ['tkhd', 'edts', 'mdia'],
    mdia: ['mdhd', 'hdlr', 'minf'],
    minf: ['vmhd', 'smhd', 'hdlr', 'dinf', 'stbl'],
    stbl: [
        'stsd',
        'stts',
        'ctts',
        'cslg',
        'stss',
        'stps',
        'sdtp',
        'stsc',
        'stsz',
        'stco',
        'co64',
        'sgpd',
        'sbgp',
    ],
    mvex: ['mehd', 'trex'],
    moof: ['mfhd', 'traf'],
    traf: ['tfhd', 'tfdt', 'trun', 'sdtp', 'sgpd', 'sbgp'],
};
const INDEXES = ['ftyp', 'moov', 'moof', 'sidx'];
// Far above what five minutes need.
const MAX_INDEX_BYTES = 8 * MEGABYTE;
const MAX_TOP_BOXES = 50_000;

const keepNeeded = (box) => {
    for (const child of Object.hasOwn(NEEDED, box.type) ? boxesIn(box.body) : []) {
        (NEEDED[box.type].includes(child.type) ? keepNeeded : blank)(child);
    }
};

/** Indexes are read whole; of other boxes, only the header. A trailer that is no box ends the list. */
const readTopBoxes = async (file) => {
    const boxes = [];
    let held = 0;
    for (let start = 0; start < file.size; start += boxes.at(-1).size) {
        const room = file.size - start;
        const head = await file.read(start, Math.min(LONG_HEADER_BYTES, room));
        const header = headerOf(head, room);
        if (!header) {
            break;
        }
        const isIndex = INDEXES.includes(header.type);
        held += isIndex ? header.size : 0;
        if (held > MAX_INDEX_BYTES || boxes.length === MAX_TOP_BOXES) {
            throw new RangeError('The index is too large.');
        }
        const whole = new Uint8Array(
            isIndex ? await file.read(start, header.size) : head.subarray(0, header.headerSize),
        );
        boxes.push({ ...header, start, whole, body: whole.subarray(header.headerSize) });
    }
    return boxes;
};

/** The one picture and the one sound to keep. Refuses what some recipient could not play. */
const chooseTracks = (traks, hasPicture) => {
    const [picture] = traks.filter((trak) => hasPicture && handlerOf(trak) === 'vide');
    if (hasPicture && !picture) {
        throw problem('no_picture');
    }
    const label = picture && unplayableCodecOf(picture);
    if (label) {
        throw problem('video_codec', { label });
    }
    const sounds = traks.filter((trak) => handlerOf(trak) === 'soun');
    const sound = sounds.find(isAac);
    if (!sound && (sounds.length > 0 || !hasPicture)) {
        throw problem('sound_codec');
    }
    return [picture, sound].filter(Boolean);
};

/** The file as zeros, but for `ranges` of it and the edited `boxes`. */
const overlay = (file, boxes, ranges, size) => {
    const pieces = [
        ...ranges,
        ...boxes.map(({ start, whole }) => ({ start, end: start + whole.length, whole })),
    ].sort((a, b) => a.start - b.start);
    let first = 0;
    let lastOffset = 0;
    return {
        size,
        read: async (offset, length) => {
            const original = await file.read(offset, length);
            const bytes = new Uint8Array(original.length);
            first = offset < lastOffset ? 0 : first;
            lastOffset = offset;
            while (pieces[first]?.end <= offset) {
                first += 1;
            }
            for (let index = first; pieces[index]?.start < offset + bytes.length; index += 1) {
                const { start, end, whole } = pieces[index];
                const [from, to] = [Math.max(start, offset), Math.min(end, offset + bytes.length)];
                const base = whole ? start : offset;
                if (from < to) {
                    bytes.set((whole ?? original).subarray(from - base, to - base), from - offset);
                }
            }
            return bytes;
        },
    };
};

const strip = async (file, hasPicture) => {
    const boxes = await readTopBoxes(file);
    const ofType = (type) => boxes.filter((box) => box.type === type);
    const [moov, secondMoov] = ofType('moov');
    const moofs = ofType('moof');
    const mdats = ofType('mdat');
    if (!moov || secondMoov || mdats.length === 0) {
        throw new RangeError('The index or the samples are missing.');
    }
    const traks = childrenOf(moov, 'trak');
    const kept = chooseTracks(traks, hasPicture);
    const dropped = traks.filter((trak) => !kept.includes(trak));
    if (moofs.length > 0 && dropped.length > 0) {
        throw problem('movie_extras');
    }

    const last = boxes.findLast(({ type }) => type === 'mdat' || type === 'moov');
    const size = last.start + last.size;
    const ranges = moofs.length
        ? mdats.map((box) => ({ start: box.start + box.headerSize, end: box.start + box.size }))
        : kept.flatMap(sampleRangesOf);
    const clock = afterTimes(boxAt(moov, 'mvhd'));
    const durationSec = Math.max(
        clock.length() / clock.value,
        moofs.length && fragmentSecondsOf(kept[0], moov, moofs),
    );
    if (!ranges.length || ranges.some(({ end }) => end > size) || !Number.isFinite(durationSec)) {
        throw new RangeError('The samples are missing.');
    }

    dropped.forEach(blank);
    for (const box of boxes) {
        (box.type === 'mdat' || INDEXES.includes(box.type) ? keepNeeded : blank)(box);
    }
    const [ftyp] = ofType('ftyp');
    return {
        source: overlay(file, boxes, ranges, size),
        durationSec,
        isQuickTime: !ftyp || lettersAt(ftyp.body, 0) === 'qt  ',
    };
};

/**
 * An MP4, MOV or M4A with only its picture and sound, as a source that reads from `file` as it
 * goes. Nothing is re-encoded, and rotation is kept: it is part of the track's header.
 */
export const stripMovie = (file, { hasPicture }) =>
    strip(file, hasPicture).catch((error) => {
        throw error.name === 'RangeError' ? problem('movie_damaged') : error;
    });
