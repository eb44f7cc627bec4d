// CommonJS, so that both Node and Jest can tell where this file is.
const { homedir } = require('node:os');
const { join } = require('node:path');

function userCacheFolder() {
    if (process.env.XDG_CACHE_HOME) return process.env.XDG_CACHE_HOME;
    if (process.platform === 'darwin') return join(homedir(), 'Library', 'Caches');
    if (process.platform === 'win32') return process.env.LOCALAPPDATA;
    return join(homedir(), '.cache');
}

/** The checkout, or the installed package. */
exports.ROOT = join(__dirname, '..');
/** Programs that are fetched once and shared by every checkout of this user. */
exports.CACHE_DIR = join(userCacheFolder(), 'mayfly');
