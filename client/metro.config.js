const { availableParallelism } = require('node:os');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The decoders, character maps and fonts of pdf.js.
config.resolver.assetExts.push('wasm', 'bcmap', 'pfb');

// A cached 'use dom' component holds its absolute path, so checkouts must not share a cache.
config.cacheVersion = __dirname;

// Metro's default leaves one of two cores idle, which doubles a first build.
config.maxWorkers = Math.max(config.maxWorkers, Math.min(2, availableParallelism()));

// These two passes take a quarter of a first build, and save 4% of the download.
config.transformer.minifierConfig.compress = false;
config.transformer.optimizationSizeLimit = 0;

module.exports = config;
