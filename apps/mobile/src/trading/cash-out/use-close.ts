import { type CloseResult, explain, type Send, shownTerms } from '@greenbook/engine';
import { tick } from '../../platform/haptics';
import { useSend } from '../use-send.ts';
import { type PressHandlers, useTouchDown } from '../use-touch-down.ts';
import type { CloseQuote } from './close-quote.ts';

export type ShownClose = Pick<CloseQuote, 'marketId' | 'goal' | 'marketVersion' | 'plan'> &
  Partial<Pick<CloseQuote, 'reason'>>;

/** The one way that a screen closes anything: held to the quote that the trader saw. With no quote seen, nothing goes. */
export function sendClose(send: Send, quote: ShownClose): Promise<CloseResult> {
  const { marketId, goal, marketVersion, plan, reason } = quote;
  if (plan && !reason) return send({ type: 'close', marketId, goal, shown: shownTerms(plan, marketVersion) });
  const code = reason ?? 'NO_PRICES';
  return Promise.resolve({ status: 'refused', code, message: explain(code) });
}

interface Options {
  /** Some quotes are to be read in full before they are sent. */
  read?: { when(quote: CloseQuote): boolean; open(): void };
  onSent?(result: Promise<CloseResult>): void;
}

/** The handlers of a control that shows this quote. It closes on the terms that it showed at touch-down. */
export function useCloseOnPress(quote: CloseQuote, { read, onSent }: Options = {}): PressHandlers {
  const send = useSend();
  return useTouchDown(quote, (touched) => {
    if (read?.when(touched)) return read.open();
    const result = sendClose(send, touched);
    tick();
    onSent?.(result);
  });
}
