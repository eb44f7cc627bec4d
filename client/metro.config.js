const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The decoders, character maps and fonts of pdf.js.
config.resolver.assetExts.push('wasm', 'bcmap', 'pfb');

// A cached 'use dom' component holds its absolute path, so checkouts must not share a cache.
config.cacheVersion = __dirname;

module.exports = config;
