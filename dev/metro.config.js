const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The pose models, and the WebAssembly builds of Skia and SQLite for the browser preview.
config.resolver.assetExts.push('tflite', 'data', 'wasm');

module.exports = config;
