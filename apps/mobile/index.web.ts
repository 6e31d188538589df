import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';
import { preloadDeviceParts } from './src/app/device-parts.ts';
import { keepTapsAfterSwipes } from './src/platform/swipes.web.ts';

keepTapsAfterSwipes();

// Skia's modules need CanvasKit when they load.
void LoadSkiaWeb({ locateFile: (file: string) => `/${file}` }).then(async () =>
  registerRootComponent((await import('./src/app/app.tsx')).App),
);

preloadDeviceParts();
