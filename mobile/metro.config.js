const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The pose models: @mediapipe/pose ships its detector, a TensorFlow Lite file, as ".data".
config.resolver.assetExts.push('tflite', 'data');

module.exports = config;
