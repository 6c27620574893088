const { getDefaultConfig } = require('expo/metro-config');

const phoneConfig = require('../apps/mobile/metro.config');

const config = getDefaultConfig(__dirname);

// In a browser, SQLite is WebAssembly.
config.resolver.assetExts.push('wasm');
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;

module.exports = config;
