import type { TriggerStatus } from '../api/state.ts';

/** Where a runner's stops, or a rule, stand. */
export interface Trigger {
  status: TriggerStatus;
  /** Closing orders sent since it last fired. */
  tries: number;
  /** Times in a row that it has ended up still open. */
  rounds: number;
  /** Nothing is sent before this. */
  notBefore: number;
}

export const ARMED: Trigger = { status: 'armed', tries: 0, rounds: 0, notBefore: 0 };

export type TriggerEvent =
  /** Its condition does not hold. */
  | 'notDue'
  /** It is due, or cannot see whether it is, and there is a reason why it cannot act. */
  | 'heldUp'
  | 'due'
  /** Its closing order has been answered. */
  | 'sent'
  /** A cancel or a read failed before any order left. */
  | 'interrupted'
  /** Its tries are used up, or there is nothing to close in. */
  | 'unfilled'
  /** Its order waits in the market, where it will be moved as the market does. */
  | 'offered'
  | 'closed'
  | 'restarted';

export type TriggerEffect = 'close' | 'startWait' | 'endWait' | 'warnStillOpen' | 'standDown' | 'finish';

/** How hard it tries. */
export interface Patience {
  tries: number;
  /** How long an order may rest before it is priced afresh. */
  restMs: number;
  /** The pause after ending up still open. It doubles each time, so that what cannot fill does not flood the account. */
  firstPauseMs: number;
  longestPauseMs: number;
}

const RETRY_MS = 1000;

/** Every transition. An event that a status does not list cannot happen in it. */
export const TRANSITIONS: Record<TriggerStatus, Partial<Record<TriggerEvent, [TriggerStatus, ...TriggerEffect[]]>>> = {
  armed: {
    notDue: ['armed'],
    heldUp: ['waiting', 'startWait'],
    due: ['closing', 'startWait', 'close'],
    closed: ['armed'],
    restarted: ['armed'],
  },
  waiting: {
    notDue: ['armed', 'endWait'],
    heldUp: ['waiting', 'startWait'],
    due: ['closing', 'startWait', 'close'],
    closed: ['armed', 'endWait'],
    restarted: ['waiting'],
  },
  closing: {
    notDue: ['armed', 'endWait', 'standDown'],
    heldUp: ['closing', 'startWait'],
    due: ['closing', 'startWait', 'close'],
    sent: ['closing', 'endWait'],
    interrupted: ['closing'],
    unfilled: ['stillOpen', 'endWait', 'warnStillOpen'],
    offered: ['stillOpen', 'endWait', 'warnStillOpen'],
    closed: ['armed', 'endWait', 'finish'],
    restarted: ['closing'],
  },
  stillOpen: {
    notDue: ['armed', 'endWait', 'standDown'],
    heldUp: ['stillOpen', 'startWait'],
    due: ['closing', 'startWait', 'close'],
    closed: ['armed', 'endWait', 'finish'],
    restarted: ['stillOpen'],
  },
};

function countersAfter(trigger: Trigger, event: TriggerEvent, now: number, patience: Patience): Partial<Trigger> {
  const { tries, rounds } = trigger;
  switch (event) {
    case 'notDue':
    case 'closed':
    // After a restart the condition must hold again, whatever was under way.
    case 'restarted':
      return ARMED;
    case 'sent':
      return { tries: tries + 1, notBefore: now + patience.restMs };
    case 'interrupted':
      return { notBefore: now + RETRY_MS };
    case 'offered':
      return { tries: 0, rounds: 0, notBefore: now + RETRY_MS };
    case 'unfilled': {
      const pauseMs = Math.min(patience.longestPauseMs, patience.firstPauseMs * 2 ** rounds);
      return { tries: 0, rounds: rounds + 1, notBefore: now + pauseMs };
    }
    default:
      return {};
  }
}

export function transition(
  trigger: Trigger,
  event: TriggerEvent,
  now: number,
  patience: Patience,
): { next: Trigger; effects: TriggerEffect[] } {
  const listed = TRANSITIONS[trigger.status][event];
  if (!listed) throw new Error(`"${event}" cannot happen to a trigger that is ${trigger.status}.`);
  const [status, ...effects] = listed;
  return { next: { ...trigger, ...countersAfter(trigger, event, now, patience), status }, effects };
}

/** What a stop or a rule sees in one step. */
export interface Sight {
  /** There is something for it to close. */
  isOpen: boolean;
  isDue: boolean;
  /** It cannot act. `blind` also cannot tell whether it should. */
  heldUp: 'blind' | 'seeing' | undefined;
  /** Its own closing bet is unmatched. One that is `fair` is where it would be placed now, and is left there. */
  resting: 'fair' | 'unfair' | undefined;
}

/** What a sight means to a trigger. Nothing, while it only has to wait. */
export function eventFor(trigger: Trigger, sight: Sight, now: number, patience: Patience): TriggerEvent | undefined {
  const { status, tries, notBefore } = trigger;
  const { isOpen, heldUp, resting } = sight;
  if (!isOpen) return 'closed';
  // Once an order has gone, it sees its tries through.
  const isDue = sight.isDue || tries > 0;
  if (heldUp === 'blind' || (heldUp && isDue)) return 'heldUp';
  if (!isDue) return resting ? undefined : 'notDue';
  if (now < notBefore) return undefined;
  if (resting === 'fair') return status === 'closing' ? 'offered' : undefined;
  return tries >= patience.tries ? 'unfilled' : 'due';
}
