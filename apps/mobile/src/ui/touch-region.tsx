import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { listenToTouches, touchClock } from '../platform/touches';
import { type Control, SETTLE_MS, TouchRule } from './touch-rule.ts';

/** A part of the screen whose controls appear, move and are uncovered together. */
export class Region {
  private readonly parent: Region | undefined;
  private ownChangeAt = -Infinity;

  constructor(parent?: Region) {
    this.parent = parent;
  }

  get changedAt(): number {
    return Math.max(this.ownChangeAt, this.parent?.changedAt ?? -Infinity);
  }

  changed(): void {
    this.ownChangeAt = touchClock();
  }
}

export const touchRule = new TouchRule();
/** For the app's root view. */
export const EVERY_TOUCH = listenToTouches(touchRule);
/** It changes when a sheet closes, another screen shows, or the window is resized. */
export const wholeWindow = new Region();
/** The headers, which toasts cover and uncover. */
export const underToasts = new Region(wholeWindow);
export const RegionContext = createContext(wholeWindow);

/** A region inside the enclosing one. It counts as changed when it appears, and whenever `showing` changes. */
export function useRegion(showing?: string | number): Region {
  const parent = use(RegionContext);
  const [region] = useState(() => new Region(parent));
  useLayoutEffect(() => region.changed(), [region, showing]);
  return region;
}

export function TouchRegion({ showing, children }: { showing: string | number; children: ReactNode }): ReactElement {
  return <RegionContext value={useRegion(showing)}>{children}</RegionContext>;
}

/** For a control: gives the function that says whether the latest touch was meant for it. */
export function useMeant(showing?: string | number): (how?: Pick<Control, 'cell' | 'repeats'>) => boolean {
  const region = useRegion(showing);
  const id = useRef({});
  useLayoutEffect(() => {
    id.current = {};
  }, [showing]);
  return useMemo(() => (how) => touchRule.give({ id: id.current, changedAt: region.changedAt, ...how }), [region]);
}

/** For a field or a slider, which cannot tell a finger from a key: whether a double tap has strayed onto it. */
export function useStrayTap(): () => boolean {
  const region = useRegion();
  return () => touchRule.isSecondTap && touchClock() - region.changedAt < SETTLE_MS;
}
