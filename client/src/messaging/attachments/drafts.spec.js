import { MEGABYTE } from '@mayfly/protocol/attachments';
import { MAX_ATTACHMENT_BYTES } from '@mayfly/protocol/limits';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { fixture, hasLocation } from '../../../../testing/attachments.js';
import { createHeadlessPorts } from '../../../../testing/headlessPorts.js';
import { prepareDraft } from './drafts.js';
import { cleanFileName } from './fileNames.js';
import { boxAt, childrenOf } from './movie/boxes.js';
import { sampleRangesOf } from './movie/tracks.js';
import { readAll } from './sources.js';
import { pagesOf } from './textPages.js';

const SEEDED = { seed: 5, numRuns: 300 };
const ports = createHeadlessPorts();

const prepare = async (type, bytes, name) => {
    const file = ports.files.scratch.adopt(new Blob([bytes]));
    const draft = await prepareDraft(ports, type, { file, name });
    const sent = Buffer.from(await readAll(draft.source));
    draft.discard();
    return { ...draft, sent };
};
const refusalOf = (...input) =>
    prepare(...input).then(
        () => ({ code: 'accepted' }),
        (error) => error,
    );

afterEach(() => expect(ports.files.scratch.list()).toEqual([]));

describe('a video', () => {
    const traksOf = (body) => childrenOf(boxAt({ body }, 'moov'), 'trak');
    const box = (type, text) => {
        const bytes = Buffer.from(`....${type}${text}`, 'latin1');
        bytes.writeUInt32BE(bytes.length);
        return bytes;
    };

    test.each([
        ['located.mp4', 'video/mp4'],
        ['located.mov', 'video/quicktime'],
    ])('%s loses its location and keeps its samples and rotation', async (name, format) => {
        const original = fixture(name);
        const { sent, ...draft } = await prepare('video', original);
        expect([hasLocation(original), hasLocation(sent)]).toEqual([true, false]);
        expect(draft).toMatchObject({ format, name: undefined, durationSec: expect.closeTo(2, 0) });
        const kept = traksOf(sent);
        expect(kept).toHaveLength(2);
        kept.forEach((trak, index) => {
            const before = traksOf(original)[index];
            expect(boxAt(trak, 'tkhd').whole).toEqual(boxAt(before, 'tkhd').whole);
            for (const { start, end } of sampleRangesOf(before)) {
                expect(sent.subarray(start, end)).toEqual(original.subarray(start, end));
            }
        });
    });

    test('loses XMP, private boxes and trailers too', async () => {
        const [xmp, trailer] = [box('uuid', 'Secret Harbour'), Buffer.from('SEFT +48.8583')];
        const original = Buffer.concat([
            fixture('located.mp4'),
            xmp,
            box('mdat', '48.8583'),
            trailer,
        ]);
        expect(hasLocation((await prepare('video', original)).sent)).toBe(false);
    });

    test('in fragments is timed by them', async () => {
        const { sent, durationSec } = await prepare('video', fixture('fragmented.mp4'));
        expect(durationSec).toBeCloseTo(2, 1);
        expect(hasLocation(sent)).toBe(false);
    });

    test('reads the same in any pieces', async () => {
        const file = ports.files.scratch.adopt(new Blob([fixture('located.mov')]));
        const { source, discard } = await prepareDraft(ports, 'video', { file });
        const whole = await readAll(source);
        await fc.assert(
            fc.asyncProperty(fc.nat(source.size), fc.nat(source.size), async (a, b) => {
                const piece = await source.read(Math.min(a, b), Math.abs(a - b));
                return Buffer.compare(piece, whole.subarray(Math.min(a, b), Math.max(a, b))) === 0;
            }),
            SEEDED,
        );
        discard();
    });

    test('that is damaged anywhere is sent without its location, or refused by name', () =>
        fc.assert(
            fc.asyncProperty(fc.nat(2500), fc.nat(255), async (fromEnd, byte) => {
                const bytes = fixture('located.mp4');
                bytes[bytes.length - 1 - fromEnd] = byte;
                const { sent, code } = await prepare('video', bytes).catch((error) => error);
                expect(sent ? hasLocation(sent) : code === 'unreadable_file').toBe(false);
            }),
            SEEDED,
        ));
});

describe('a text file', () => {
    const TEXT = 'Code: 4711\n  Café 東京 🦋';
    const utf16 = Buffer.from(`\ufeff${TEXT}`, 'utf16le');

    test.each([
        ['UTF-8', TEXT],
        ['a BOM', `\ufeff${TEXT}`],
        ['CRLF', `${TEXT}\n`.replaceAll('\n', '\r\n')],
        ['CR', TEXT.replaceAll('\n', '\r')],
        ['UTF-16LE', utf16],
        ['UTF-16BE', Buffer.from(utf16).swap16()],
    ])('with %s gives the same text', async (_, bytes) => {
        const { sent, format } = await prepare('document', bytes, 'NOTES.TXT');
        expect([format, sent.toString()]).toEqual(['text/plain', TEXT]);
    });

    test.each(['BMW service', 'See %PDF-1.4', 'Our free lunch', 'PK is the key'])(
        'that starts with "%s" is still text',
        async (text) => expect((await prepare('document', text)).sent.toString()).toBe(text),
    );

    test('is cut into small pages that lose nothing', () =>
        fc.assert(
            fc.property(
                fc.array(fc.tuple(fc.constantFrom('a', '🦋', '\n', 'word '), fc.nat(4000))),
                (runs) => {
                    const text = runs.map(([unit, count]) => unit.repeat(count)).join('');
                    const pages = pagesOf(text);
                    const isSmall = (page) => page.length <= 6000 && page.split('\n').length <= 201;
                    return (
                        pages.join('') === text &&
                        pages.every((page) => isSmall(page) && page.isWellFormed())
                    );
                },
            ),
            { ...SEEDED, numRuns: 100 },
        ));
});

describe('a Word file', () => {
    const docx = (body) => zipSync({ 'word/document.xml': strToU8(`<w:body>${body}</w:body>`) });

    test('goes as the words on its pages', async () => {
        const { sent, isWord } = await prepare('document', fixture('letter.docx'));
        expect(isWord).toBe(true);
        expect(sent.toString()).toBe(
            'Confidential\n\nSafe house & keys\nThe code is 4711\nDoor | Key\nBack | Café',
        );
    });

    test('leaves out tracked deletions, and keeps lists, tabs and breaks', async () => {
        const { sent } = await prepare(
            'document',
            docx(`<w:p><w:pPr><w:numPr/><w:tabs><w:tab/></w:tabs></w:pPr>
                <w:del><w:r><w:t>old</w:t></w:r></w:del>
                <w:ins><w:r><w:t>&lt;b&gt;</w:t><w:tab/><w:t>new</w:t><w:br/><w:t>line</w:t></w:r></w:ins></w:p>`),
        );
        expect(sent.toString()).toBe('• <b>\tnew\nline');
    });

    test('is refused if it has no words, or unpacks to too much', async () => {
        expect((await refusalOf('document', docx('<w:p/>'))).code).toBe('no_text');
        const bomb = zipSync({ 'word/document.xml': new Uint8Array(26 * MEGABYTE) }, { level: 1 });
        expect((await refusalOf('document', bomb)).code).toBe('document_too_long');
    });
});

test.each([
    ['document', 'rotated-located.jpg', 'image/jpeg'],
    ['document', 'located.png', 'image/png'],
    ['document', 'scan.pdf', 'application/pdf'],
    ['photo', 'photo.heic', 'image/jpeg'],
    ['voice', 'voice.m4a', 'audio/mp4'],
])('as a %s, %s goes as %s whatever its name says', async (type, name, format) => {
    expect((await prepare(type, fixture(name), 'FILE.DOCX')).format).toBe(format);
});

test.each([
    ['photo', 'an empty file', '', /empty/],
    ['video', 'an empty file', '', /empty/],
    ['document', 'an empty file', '', /empty/],
    ['document', 'blank lines', '\ufeff \r\n', /no text/],
    ['photo', 'a drawing', '<svg></svg>', /not a photo/],
    ['photo', 'a video', fixture('located.mp4'), /Send videos with Video/],
    ['video', 'MP3 sound', fixture('mp3-sound.mp4'), /sound.*AAC/],
    ['video', 'WebM', Buffer.from('1a45dfa3', 'hex'), /Only MP4 and MOV/],
    ['video', 'HEVC', fixture('hevc.mp4'), /is HEVC.*H\.264/],
    ['video', 'over three minutes', fixture('too-long.mp4'), /longer than 3 minutes/],
    ['video', 'half a file', fixture('located.mov').subarray(0, 5000), /cut short/],
    ['video', 'sound alone', fixture('voice.m4a'), /no picture/],
    ['document', 'a video', fixture('located.mp4'), /Send videos with Video/],
    ['document', 'an old .doc', Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old format/],
    ['document', 'a spreadsheet', zipSync({ 'xl/workbook.xml': strToU8('<a/>') }), /as a PDF/],
    ['document', 'half a .docx', fixture('letter.docx').subarray(0, 900), /damaged/],
    ['document', 'a program', 'MZ\0\0', /Reader shows PDF/],
    ['document', 'Windows-1252', Buffer.from('Café', 'latin1'), /UTF-8/],
    ['document', 'a very long log', 'a'.repeat(4 * MEGABYTE + 1), /too long/],
])('as a %s, %s is refused with the cause', async (type, _, bytes, cause) => {
    expect((await refusalOf(type, bytes)).message).toMatch(cause);
});

test('a file over the limit is refused without being read', async () => {
    const file = { size: MAX_ATTACHMENT_BYTES + 1, read: jest.fn(), remove: jest.fn() };
    await expect(prepareDraft(ports, 'video', { file })).rejects.toThrow('over 100 MB');
    expect(file.read).not.toHaveBeenCalled();
    expect(file.remove).toHaveBeenCalled();
});

test('a name cannot disguise its ending, break a line or run on', () => {
    expect(cleanFileName('invoice\u202efdp.exe\n')).toBe('invoicefdp.exe');
    expect(cleanFileName(`${'🦋'.repeat(500)}.pdf`)).toMatch(/^🦋{80}…🦋{16}\.pdf$/u);
    expect(cleanFileName('\ud83e \u200b')).toBe('Document');
});
