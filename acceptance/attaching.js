import { expect } from '@playwright/test';

import { fixture } from '../testing/attachments.js';

export const file = (name, buffer = fixture(name)) => ({
    name,
    buffer: Buffer.from(buffer),
    mimeType: 'application/octet-stream',
});

/** In the attachment sheet, which is opened if need be. */
export const choose = async (person, title) => {
    if (!(await person.dialog.isVisible())) {
        await person.button('Attach').click();
    }
    await person.dialog
        .getByRole('button', { name: new RegExp(`\\b${title}\\b`) })
        .first()
        .click();
};

export const pickFile = async (person, title, chosen) => {
    const choosing = person.page.waitForEvent('filechooser');
    await choose(person, title);
    await (await choosing).setFiles(chosen);
};

/** Taps Send in the sheet, and waits until the server has the message. */
export const sendReviewed = async (person) => {
    const before = await person.outgoing.count();
    await person.confirm('Send');
    await expect(person.outgoing).toHaveCount(before + 1);
    await expect(person.outgoing.first()).toContainText(/Delivered|read/i);
};

export const attach = async (person, title, chosen) => {
    await pickFile(person, title, chosen);
    await sendReviewed(person);
};

/** From now on, `leftovers` knows of every blob address that the page makes. */
export const watchBlobs = ({ page }) =>
    page.evaluate(() => {
        const { createObjectURL, revokeObjectURL } = URL;
        window.liveBlobs = new Map();
        URL.createObjectURL = (blob) => {
            const address = createObjectURL(blob);
            window.liveBlobs.set(address, blob);
            return address;
        };
        URL.revokeObjectURL = (address) => {
            window.liveBlobs.delete(address);
            revokeObjectURL(address);
        };
    });

/** The bytes of the one file that the page has open. */
export const openBytes = async ({ page }) =>
    Buffer.from(
        await page.evaluate(async () => {
            const [blob] = window.liveBlobs.values();
            return [...new Uint8Array(await blob.arrayBuffer())];
        }),
    );

export const leftovers = ({ page }) =>
    page.evaluate(async () => {
        const result = (request) =>
            new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
        const database = await result(indexedDB.open('mayfly-files'));
        const queued = await result(database.transaction('queue').objectStore('queue').count());
        database.close();
        const shown = document.querySelectorAll(
            'video, img[src^="blob:"], img[src^="data:image/jpeg"]',
        );
        return { queued, blobs: window.liveBlobs?.size ?? 0, shown: shown.length };
    });

/** Rough colours, at `[x, y]` shares, of an image element or of a screenshot. */
export const coloursOf = ({ page }, picture, points) =>
    page.evaluate(
        async ([source, shares]) => {
            const bitmap = await createImageBitmap(
                Array.isArray(source) ? new Blob([Uint8Array.from(source)]) : source,
            );
            const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
            context.drawImage(bitmap, 0, 0);
            const names = { 0: 'dark', 100: 'red', 1: 'blue', 111: 'white' };
            return shares.map(([x, y]) => {
                const { data } = context.getImageData(x * bitmap.width, y * bitmap.height, 1, 1);
                return names[Number([...data.slice(0, 3)].map((value) => value >> 7).join(''))];
            });
        },
        [Buffer.isBuffer(picture) ? [...picture] : picture, points],
    );
