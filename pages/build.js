// Builds each link page into one file with nothing left to fetch, and the policy that allows just that.
import { createHash } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';

import { build } from 'esbuild';

const PAGES = ['compose', 'open'];
// The oldest engines that have all that the masked reader uses.
const BROWSERS = ['chrome103', 'firefox125', 'safari16.4'];

const beside = (path) => fileURLToPath(new URL(path, import.meta.url));

const bundle = async (file) => {
    const { outputFiles } = await build({
        entryPoints: [beside(`src/${file}`)],
        target: BROWSERS,
        bundle: true,
        minify: true,
        write: false,
    });
    return outputFiles[0].text;
};

const hashSource = (text) => `'sha256-${createHash('sha256').update(text).digest('base64')}'`;

const policyFor = (script, style) =>
    [
        "default-src 'none'",
        `script-src ${hashSource(script)}`,
        `style-src ${hashSource(style)}`,
        "connect-src 'self'",
        "base-uri 'none'",
        "form-action 'none'",
        "frame-ancestors 'none'",
        // No string can become markup, whatever a later edit does.
        "require-trusted-types-for 'script'",
        "trusted-types 'none'",
    ].join('; ');

const drawMark = async () => {
    const mark = JSON.parse(await readFile(beside('../client/assets/mark.json'), 'utf8'));
    const fills = mark.fills.map(
        ({ d, opacity }) => `<path d="${d}" fill="currentColor" opacity="${opacity}"/>`,
    );
    return `${fills.join('')}<path d="${mark.strokes}" fill="none" stroke="currentColor" stroke-width="${mark.strokeWidth}" stroke-linecap="round"/>`;
};

const fill = (template, parts) => template.replace(/<!-- (\w+) -->/g, (_, name) => parts[name]);

const buildPage = async (name) => {
    const [frame, body, script, style] = await Promise.all([
        readFile(beside('src/frame.html'), 'utf8'),
        readFile(beside(`src/${name}.html`), 'utf8'),
        bundle(`${name}.js`),
        bundle(`${name}.css`),
    ]);
    const html = fill(frame, {
        style: `<style>${style}</style>`,
        body: `${fill(body, { mark: await drawMark() })}<script>${script}</script>`,
    });
    await writeFile(beside(`dist/${name}.html`), html);
    await writeFile(beside(`dist/${name}.html.gz`), gzipSync(html, { level: 9 }));
    await writeFile(beside(`dist/${name}.policy`), policyFor(script, style));
};

await rm(beside('dist'), { recursive: true, force: true });
await mkdir(beside('dist'));
await Promise.all(PAGES.map(buildPage));
