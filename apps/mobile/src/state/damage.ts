import { toastShown } from './toasts.ts';

const MOST_NAMED = 4;

/** Tells the trader what was set aside, and stays until it is read. */
export function damageFound(lost: readonly string[]): ReturnType<typeof toastShown> {
  const names = [...new Set(lost)];
  const more = names.length > MOST_NAMED ? `; and ${names.length - MOST_NAMED} more` : '';
  const message = `Damaged data was set aside: ${names.slice(0, MOST_NAMED).join('; ')}${more}. The rest is as you left it.`;
  return toastShown({ tone: 'warning', urgent: true, message });
}
