import type { ViewInstance } from 'react-native';

export function relabel(view: ViewInstance, label: () => string): void {
  (view as unknown as Element).setAttribute('aria-label', label());
}
