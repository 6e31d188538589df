import { type Ref, useCallback, useLayoutEffect, useRef, useState } from 'react';
import type { ViewInstance, ViewProps } from 'react-native';
import { isShallowEqual } from 'remeda';

interface Size {
  width: number;
  height: number;
}

/** A view's size in whole points, and the props that measure it. The first is known before the first frame is drawn. */
export function useSize(): [Size, Pick<ViewProps, 'onLayout'> & { ref: Ref<ViewInstance> }] {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const ref = useRef<ViewInstance>(null);
  const measured = useCallback(({ width = 0, height = 0 }: Partial<Size>) => {
    const next = { width: Math.round(width), height: Math.round(height) };
    if (width > 0) setSize((last) => (isShallowEqual(last, next) ? last : next));
  }, []);
  useLayoutEffect(() => measured({ width: ref.current?.offsetWidth, height: ref.current?.offsetHeight }), [measured]);
  return [size, { ref, onLayout: ({ nativeEvent }) => measured(nativeEvent.layout) }];
}
