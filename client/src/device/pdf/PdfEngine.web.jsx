import { usePdfPages } from './usePdfPages.js';

let openPdf = null;

/** pdf.js is too large for the first load. It must be here before a document's one read is spent. */
export const loadViewer = async (type) => {
    if (type === 'document') {
        ({ openPdf } = await import('./openPdf.js'));
    }
};

/** Draws nothing itself: see `usePdfPages`. Mount it only after `loadViewer`. */
export const PdfEngine = ({ file, ...props }) => {
    usePdfPages(openPdf, { ...props, size: file.size, read: (...range) => file.read(...range) });
    return null;
};
