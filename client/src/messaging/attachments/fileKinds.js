const HEAD_BYTES = 1024;

// By content, because names and the pickers' types are often wrong or missing. First match wins.
const SIGNATURES = Object.entries({
    /* eslint-disable no-control-regex */
    jpeg: /^\xff\xd8\xff/,
    png: /^\x89PNG\r\n/,
    gif: /^GIF8[79]a/,
    webp: /^RIFF[^]{4}WEBP/,
    bmp: /^BM[^]{4}\0{4}/,
    tiff: /^(II\*\0|MM\0\*)/,
    avif: /^\0[^]{3}ftypavi[fs]/,
    heic: /^\0[^]{3}ftyp(hei[cmsx]|hev[cmsx]|mif1|msf1)/,
    // QuickTime files may start without `ftyp`.
    movie: /^(\0[^]{3}(ftyp|moov|wide|free|skip)|[\0-\x06][^]{3}mdat)/,
    wav: /^RIFF[^]{4}WAVE/,
    zip: /^PK\x03\x04/,
    oldOffice: /^\xd0\xcf\x11\xe0/,
    rtf: /^\{\\rtf/,
    // Some generators put a BOM or blank lines first, and every viewer allows it.
    pdf: /^(\xef\xbb\xbf)?[\s\0]*%PDF-/,
    /* eslint-enable no-control-regex */
});

/** A key of the table above, or null. Text has no signature. */
export const kindOf = async (source) => {
    const head = String.fromCharCode(...(await source.read(0, Math.min(source.size, HEAD_BYTES))));
    return SIGNATURES.find(([, signature]) => signature.test(head))?.[0] ?? null;
};
