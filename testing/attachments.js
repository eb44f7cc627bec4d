import { readdir } from 'node:fs/promises';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import paths from './paths.cjs';

export const fixturePath = (name) => paths.fromRoot('testing/fixtures', name);
export const fixture = (name) => readFileSync(fixturePath(name));

/** Whether anything in the `located` fixtures' tags is in these bytes. */
export const hasLocation = (bytes) =>
    /Secret Harbour|48\.8583|ISO6709|loci|Exif/.test(Buffer.from(bytes).toString('latin1'));

/** Any bytes as a document that is sent unchanged. Only a viewer would find that it is no PDF. */
export const opaquePdf = (bytes) => Buffer.concat([Buffer.from('%PDF-1.7\n'), bytes]);

/** A real PDF whose pages say "Page 1", "Page 2" and so on. */
export const pdfOfPages = (count) => {
    const numbers = Array.from({ length: count }, (_, index) => index + 1);
    const font = '<</Font<</F<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>';
    const objects = [
        '<</Type/Catalog/Pages 2 0 R>>',
        `<</Type/Pages/Count ${count}/Kids[${numbers.map((n) => `${2 * n + 1} 0 R`).join(' ')}]>>`,
        ...numbers.flatMap((n) => {
            const text = `BT /F 32 Tf 60 770 Td (Page ${n}) Tj ET`;
            return [
                `<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Resources${font}/Contents ${2 * n + 2} 0 R>>`,
                `<</Length ${text.length}>>\nstream\n${text}\nendstream`,
            ];
        }),
    ];
    let body = '%PDF-1.4\n';
    let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
    objects.forEach((object, index) => {
        table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
        body += `${index + 1} 0 obj\n${object}\nendobj\n`;
    });
    const trailer = `trailer\n<</Size ${objects.length + 1}/Root 1 0 R>>\nstartxref\n${body.length}\n%%EOF\n`;
    return Buffer.from(body + table + trailer);
};

/** The server's rows and blob files: all of them, or one owner's rows. */
export const storedAttachments = async (server, filter = {}) => ({
    rows: await server.db.collection('attachments').find(filter).toArray(),
    blobs: await readdir(path.join(server.dataDir, 'blobs/attachments')).catch(() => []),
});

// The rest is for the headless clients of people.js.

export const draftOf = ({ messenger, ports }, bytes, { type = 'document', name } = {}) =>
    messenger.attachments.prepare(type, {
        file: ports.files.scratch.adopt(new Blob([bytes])),
        name,
    });

/** Resolves to the message's id once it is in the outbox. */
export const queueFile = async (client, conversationId, bytes, options) =>
    client.messenger.attachments.send(conversationId, await draftOf(client, bytes, options));

/** Resolves to the message's id once the server has it. */
export const sendFile = async (client, conversationId, bytes, options) => {
    const id = await queueFile(client, conversationId, bytes, options);
    await client.until(({ outbox }) => !outbox.some((entry) => entry.id === id));
    return id;
};

/** Like `client.read`, with a file's `bytes`, taken while Reader was open. */
export const readFile = async (client, messageId) => {
    const reader = await client.openReader(messageId);
    const { content, error } = reader.store.getState();
    try {
        if (error) {
            throw error;
        }
        const { file, ...facts } = content;
        return file ? { ...facts, bytes: Buffer.from(await file.read(0, file.size)) } : facts;
    } finally {
        reader.release();
    }
};
