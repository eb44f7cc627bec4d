import { afterTimes, boxAt, boxesIn, childrenOf, lettersAt, uint64At, viewOf } from './boxes.js';

// Where a sample description's own boxes start, for a picture.
const VISUAL_ENTRY_BYTES = 78;
// Baseline, Main, Extended and High: 8 bits and 4:2:0, which is all that phones decode.
const H264_PROFILES = new Set([66, 77, 88, 100]);
const CODEC_LABELS = { hvc1: 'HEVC', hev1: 'HEVC', dvh1: 'HEVC', av01: 'AV1', vp09: 'VP9' };
// An `mp4a` track can also hold MP3. Its codec is the first byte of the decoder's descriptor (tag 4),
// inside the stream's (tag 3). Each tag is followed by a length of up to four bytes (ISO/IEC 14496-1).
const SOUND_CODEC =
    // eslint-disable-next-line no-control-regex
    /esds\0{4}\x03[\x80-\xff]{0,3}[\0-\x7f][^]{3}\x04[\x80-\xff]{0,3}[\0-\x7f]([^])/;
const SOUND_ENTRY_BYTES = 256;
const MP3_CODECS = new Set(['\x69', '\x6b']);

const tableOf = (trak) => boxAt(trak, 'mdia', 'minf', 'stbl');
const descriptionOf = (trak) => boxesIn(boxAt(tableOf(trak), 'stsd').body.subarray(8))[0];

/** `vide`, `soun`, or what else the track holds: timed metadata, subtitles, a time code. */
export const handlerOf = (trak) => lettersAt(boxAt(trak, 'mdia', 'hdlr').body, 8);

export const isAac = (trak) => {
    const { type, body } = descriptionOf(trak) ?? {};
    if (type !== 'mp4a') {
        return false;
    }
    const entry = String.fromCharCode(...body.subarray(0, SOUND_ENTRY_BYTES));
    return !MP3_CODECS.has(SOUND_CODEC.exec(entry)?.[1]);
};

/** Null if every device plays this picture, else a name for its codec. */
export const unplayableCodecOf = (trak) => {
    const { type, body } = descriptionOf(trak) ?? {};
    if (type !== 'avc1' && type !== 'avc3') {
        return CODEC_LABELS[type] ?? 'in an unusual format';
    }
    const profile = boxAt({ body: body.subarray(VISUAL_ENTRY_BYTES) }, 'avcC').body[1];
    return H264_PROFILES.has(profile) ? null : 'H.264 in 10-bit or full colour';
};

/** `{start, end}` for each run of the track's samples in the file. */
export const sampleRangesOf = (trak) => {
    const table = tableOf(trak);
    const [wide] = childrenOf(table, 'co64');
    const offsets = viewOf((wide ?? boxAt(table, 'stco')).body);
    const runs = viewOf(boxAt(table, 'stsc').body);
    const sizes = viewOf(boxAt(table, 'stsz').body);
    const fixedSize = sizes.getUint32(4);
    const ranges = [];
    let run = 0;
    let sample = 0;
    for (let chunk = 0; chunk < offsets.getUint32(4); chunk += 1) {
        // Each run is a first chunk, counted from 1, and how many samples its chunks hold.
        if (run + 1 < runs.getUint32(4) && runs.getUint32(8 + 12 * (run + 1)) === chunk + 1) {
            run += 1;
        }
        const count = Math.min(runs.getUint32(12 + 12 * run), sizes.getUint32(8) - sample);
        const start = wide ? uint64At(offsets, 8 + 8 * chunk) : offsets.getUint32(8 + 4 * chunk);
        let end = start + fixedSize * count;
        for (let index = 0; fixedSize === 0 && index < count; index += 1) {
            end += sizes.getUint32(12 + 4 * (sample + index));
        }
        sample += count;
        ranges.push({ start, end });
    }
    return ranges;
};

const countFlags = (flags, ...bits) => bits.filter((bit) => flags & bit).length;

const ticksOfRun = ({ body }, defaultTicks) => {
    const view = viewOf(body);
    const flags = view.getUint32(0);
    const count = view.getUint32(4);
    if (!(flags & 0x100)) {
        return count * defaultTicks;
    }
    const first = 8 + 4 * countFlags(flags, 0x1, 0x4);
    const stride = 4 * countFlags(flags, 0x100, 0x200, 0x400, 0x800);
    let ticks = 0;
    for (let index = 0; index < count; index += 1) {
        ticks += view.getUint32(first + stride * index);
    }
    return ticks;
};

/** Screen recorders write fragments, and leave the movie's own duration short or empty. */
export const fragmentSecondsOf = (trak, moov, moofs) => {
    const trackId = afterTimes(boxAt(trak, 'tkhd')).value;
    const isOurs = ({ body }) => viewOf(body).getUint32(4) === trackId;
    const defaults = childrenOf(boxAt(moov, 'mvex'), 'trex').find(isOurs);
    let ticks = 0;
    for (const traf of moofs.flatMap((moof) => childrenOf(moof, 'traf'))) {
        const tfhd = boxAt(traf, 'tfhd');
        const view = viewOf(tfhd.body);
        const flags = view.getUint32(0);
        const defaultTicks =
            flags & 0x8
                ? view.getUint32(8 + 8 * countFlags(flags, 0x1) + 4 * countFlags(flags, 0x2))
                : defaults && viewOf(defaults.body).getUint32(12);
        for (const trun of isOurs(tfhd) ? childrenOf(traf, 'trun') : []) {
            ticks += ticksOfRun(trun, defaultTicks);
        }
    }
    return ticks / afterTimes(boxAt(trak, 'mdia', 'mdhd')).value;
};
