import type { ViewProps } from 'react-native';
import { isByFinger } from '../../../platform/touches';

/** Props for a view over a painted cell, which a screen reader or a key can press. A finger is its parent's to judge. */
export function paintedControl(press: () => void): ViewProps {
  return {
    accessible: true,
    focusable: true,
    role: 'button',
    onAccessibilityTap: press,
    onClick: (event) => isByFinger(event) || press(),
  };
}
