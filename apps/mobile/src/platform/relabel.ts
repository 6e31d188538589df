import { AccessibilityInfo, type ViewInstance } from 'react-native';

let screenReader = false;
void AccessibilityInfo.isScreenReaderEnabled().then((on) => (screenReader = on));
AccessibilityInfo.addEventListener('screenReaderChanged', (on) => (screenReader = on));

/** Changes what a screen reader says of a view, with no React render. It is dear on a phone, so only while one listens. */
export function relabel(view: ViewInstance, label: () => string): void {
  if (screenReader) view.setNativeProps({ accessibilityLabel: label() });
}
