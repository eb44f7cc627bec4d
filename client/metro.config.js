const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The decoders, character maps and fonts of pdf.js.
config.resolver.assetExts.push('wasm', 'bcmap', 'pfb');

module.exports = config;
