'use dom';

import { fromBase64 } from '@exodus/bytes/base64.js';

import { openPdf } from './openPdf.js';
import { usePdfPages } from './usePdfPages.js';

/** pdf.js needs a browser, so on phones it runs in a web view. Only JSON crosses to it. */
const PdfWebView = ({ readBase64, ...props }) => {
    const read = async (offset, length) => fromBase64(await readBase64(offset, length));
    usePdfPages(openPdf, { ...props, read });
    return null;
};

export default PdfWebView;
