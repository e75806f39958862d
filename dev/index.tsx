import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';

async function startPreview(): Promise<void> {
  // Skia reads global.CanvasKit at import time, so the app is imported after LoadSkiaWeb resolves.
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  // The dev server returns 404 for a dynamic import whose target is outside dev/.
  const { createPreview } = await import('./createPreview');
  registerRootComponent(await createPreview());
}

void startPreview();
