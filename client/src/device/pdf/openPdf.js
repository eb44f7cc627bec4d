// The minified builds, which Metro gets through faster.
import { fetchData, getDocument, PDFDataRangeTransport } from 'pdfjs-dist/legacy/build/pdf.min.mjs';
// Importing it makes pdf.js run in this page, so no worker script has to be served or allowed.
import 'pdfjs-dist/legacy/build/pdf.worker.min.mjs';

import { assetFactory } from './pdfAssets.js';

// Sharp at three times a phone's width, and well under any browser's largest canvas.
const PAGE_PIXELS = 3_000_000;
const RANGE_BYTES = 256 * 1024;

const draw = async (page) => {
    const { width, height } = page.getViewport({ scale: 1 });
    const viewport = page.getViewport({ scale: Math.sqrt(PAGE_PIXELS / (width * height)) });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    try {
        // Drawing for display waits for frames, which a web view that is out of sight never gets.
        await page.render({ canvas, viewport, intent: 'print' }).promise;
        return canvas.toDataURL('image/jpeg', 0.9);
    } finally {
        canvas.width = 0;
    }
};

const textOf = async (page) => {
    const { items } = await page.getTextContent();
    return items.map(({ str = '', hasEOL }) => (hasEOL ? `${str}\n` : str)).join('');
};

/**
 * Reads only the parts that a page needs. Pages come out as pictures and plain words, so a PDF's
 * scripts, links and forms do nothing.
 */
export const openPdf = ({ size, read }) => {
    const range = new PDFDataRangeTransport(size, null);
    const unreadable = new Promise((_, reject) => {
        range.requestDataRange = (begin, end) =>
            read(begin, end - begin)
                .then((bytes) => range.onDataRange(begin, bytes.slice()))
                .catch(reject);
    });
    const loading = getDocument({
        range,
        rangeChunkSize: RANGE_BYTES,
        disableAutoFetch: true,
        disableStream: true,
        isEvalSupported: false,
        // Its warnings quote the document.
        verbosity: 0,
        BinaryDataFactory: assetFactory(fetchData),
    });
    // Either can fail before a page is asked for. `render` reports it then.
    Promise.allSettled([unreadable, loading.promise]);

    const render = async (number) => {
        const pdf = await loading.promise;
        const page = await pdf.getPage(number);
        try {
            const [uri, text] = await Promise.all([draw(page), textOf(page)]);
            return { number, count: pdf.numPages, uri, text };
        } finally {
            page.cleanup();
        }
    };

    return {
        render: (number) => Promise.race([render(number), unreadable]),
        close: () => loading.destroy(),
    };
};
