// The expo package installs the loader that import() needs.
import 'expo';
import '@expo/metro-runtime';
import { Platform } from 'react-native';

// Each platform's modules throw when the other platform evaluates them, so both load on demand.
if (Platform.OS === 'web') {
  void loadSkiaForWeb().then(async () => {
    const { startInBrowser } = await import('./app/startInBrowser');
    startInBrowser();
  });
} else {
  const { startOnPhone }: typeof import('./app/startOnPhone') = require('./app/startOnPhone');
  startOnPhone();
}

/** Skia reads global.CanvasKit when it is imported, so this must finish before the app loads. */
async function loadSkiaForWeb(): Promise<void> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: () => require('canvaskit-wasm/bin/full/canvaskit.wasm') });
}
