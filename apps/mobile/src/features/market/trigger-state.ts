import { describeReason, type Reason } from '@greenbook/engine';

/** How a stop or a rule stands. One that is armed and cannot act says why, and never just "Armed". */
export function triggerState<Status extends string>(
  words: Record<Status, string>,
  status: Status,
  reason: Reason | undefined,
): string {
  if (reason === undefined || (status !== 'armed' && status !== 'waiting')) return words[status];
  return `${status === 'waiting' ? 'Due, but cannot act' : 'Cannot act'}: ${describeReason(reason)}`;
}
