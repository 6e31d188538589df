import { ExchangeError, explain } from '@greenbook/engine';
import { HostError } from '@greenbook/host-link';

/** What went wrong, as a sentence, with the exchange's code if it has one. */
export interface Fault {
  message: string;
  code?: string;
}

export function faultOf(error: unknown): Fault {
  if (error instanceof HostError) return { message: error.message, code: error.code };
  if (error instanceof ExchangeError) return { message: explain(error.code), code: error.code };
  return { message: error instanceof Error ? error.message : String(error) };
}
