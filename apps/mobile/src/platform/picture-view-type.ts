import type { SkPicture } from '@shopify/react-native-skia';
import type { Ref } from 'react';

export interface PictureHandle {
  /** Takes no React render. The picture must last until the next is shown, or the view has gone. */
  show(picture: SkPicture): void;
}

/** The view fills its parent, and takes no touch. */
export interface PictureViewProps {
  ref: Ref<PictureHandle>;
}
