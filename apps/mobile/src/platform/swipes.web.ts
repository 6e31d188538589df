/** Whether the gesture handler has taken this way of moving from the browser, on the touched element. */
function isTheApps(target: EventTarget | null, sideways: boolean): boolean {
  const action = (target as Element | null)?.closest<HTMLElement>('[style*="touch-action"]')?.style.touchAction;
  return action === 'none' || (action === 'pan-y' && sideways);
}

/**
 * After a flick that scrolls nothing, Chromium still runs a fling for about a second, and drops the tap that lands
 * in it. A touch whose moves are cancelled starts no fling.
 */
export function keepTapsAfterSwipes(): void {
  // A sideways swipe would otherwise go back in the browser's history, and leave the app with its stops unwatched.
  document.documentElement.style.overscrollBehavior = 'none';
  let start: Touch | undefined;
  let claimed: boolean | undefined;
  document.addEventListener('touchstart', ({ touches }) => {
    [start, claimed] = [touches[0], undefined];
  });
  document.addEventListener(
    'touchmove',
    (event) => {
      const now = event.touches[0];
      if (!start || !now) return;
      claimed ??= isTheApps(event.target, Math.abs(now.pageX - start.pageX) > Math.abs(now.pageY - start.pageY));
      if (claimed && event.cancelable) event.preventDefault();
    },
    { passive: false },
  );
}
