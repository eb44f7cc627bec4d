// CommonJS, because Jest's transform has no `import.meta` and plain modules have no `__dirname`.
const path = require('node:path');

const ROOT = path.dirname(__dirname);

/** An absolute path from parts relative to the repository's root. */
const fromRoot = (...parts) => path.join(ROOT, ...parts);

module.exports = { ROOT, fromRoot };
