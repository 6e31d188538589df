import type { ISkiaViewApi, SkiaPictureView, SkPicture } from '@shopify/react-native-skia';

/** Skia installs it as a global. */
declare const SkiaViewApi: ISkiaViewApi;

/** Hands a picture to its view with no React render. */
export function showPicture(view: SkiaPictureView, picture: SkPicture): void {
  SkiaViewApi.setJsiProperty(view.nativeId, 'picture', picture);
}
