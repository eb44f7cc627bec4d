// Character maps for East Asian text, two symbol fonts, and the decoders that scans need. They are
// the app's own assets, loaded only by a PDF that asks for one.
const FOLDERS = {
    cMapUrl: require.context('../../../../node_modules/pdfjs-dist/cmaps', false, /\.bcmap$/),
    standardFontDataUrl: require.context(
        '../../../../node_modules/pdfjs-dist/standard_fonts',
        false,
        /(Symbol|Dingbats)\.pfb$/,
    ),
    wasmUrl: require.context('../../../../node_modules/pdfjs-dist/wasm', false, /\.wasm$/),
};

/** pdf.js's `BinaryDataFactory`, given its `fetchData`, which can also read a web view's files. */
export const assetFactory = (fetchData) =>
    class {
        fetch({ kind, filename }) {
            const asset = FOLDERS[kind](`./${filename}`);
            return fetchData(asset.uri ?? asset, 'bytes');
        }
    };
