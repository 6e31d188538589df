import { type ChangeMessage, MalformedMessage } from '@greenbook/betfair/decoder';
import { inMegabytes, RECORDING_LIMITS } from './limits.ts';
import { NotARecording, RecordingError } from './recording-error.ts';
import type { Member, Pull } from './unpack/bytes.ts';
import { NO_TOTALS, unpack } from './unpack/unpack.ts';

/** A market change, with the time that it was published. */
export type TimedMessage = ChangeMessage & Required<Pick<ChangeMessage, 'pt' | 'mc'>>;

export interface MessageHandlers {
  /** It may throw MalformedMessage. */
  onMessage(message: TimedMessage, line: string): void;
  onCutOffLine(lineNumber: number): void;
}

/** Lines of a live session that hold no prices. */
const OTHER_OPS = [
  'connection',
  'status',
  'ocm',
  'authentication',
  'marketSubscription',
  'orderSubscription',
  'heartbeat',
];
/** 2000 to 2100. */
const PLAUSIBLE_TIMES = [946_684_800_000, 4_102_444_800_000] as const;
/** A script may save its messages as one array, or indent a single one. */
const STARTS_A_DOCUMENT = /^(\[\s*(\{|$)|\{$)/;
const EXPECTED = 'A stream file has one JSON message on each line, such as {"op":"mcm",…}.';

/** Reads one plain file of stream messages. */
export async function readMessages(name: string, pull: Pull, handlers: MessageHandlers): Promise<void> {
  let lineNumber = 0;
  let recognised = false;
  /** The line being read has no line end after it. */
  let atEnd = false;
  /** The text so far of a file that is one JSON value. It counts as one line. */
  let document: string | undefined;
  let orders = false;
  let markets = false;
  /** A line that is not JSON. It is forgiven if it turns out to be the last. */
  let broken: { lineNumber: number; error: RecordingError } | undefined;

  const fault = (cause: string, at = lineNumber): RecordingError =>
    new (recognised ? RecordingError : NotARecording)(`${name}, line ${at}`, cause);
  const overLimit = (what: string, at: number): RecordingError =>
    fault(`the ${what} is over the limit of ${inMegabytes(RECORDING_LIMITS.lineLength)}. ${EXPECTED}`, at);

  function parse(line: string): Partial<ChangeMessage> | null | undefined {
    try {
      return JSON.parse(line) as Partial<ChangeMessage> | null;
    } catch {
      if (line.includes('\0'))
        throw fault('this is not UTF-8 text. If it is a stream file in UTF-16, save it as UTF-8.');
      const error = fault(`this is not a whole JSON message. ${EXPECTED}`);
      const looksWhole = !atEnd && line.endsWith('}');
      if (!recognised || !line.startsWith('{') || looksWhole) throw error;
      broken = { lineNumber, error };
      return undefined;
    }
  }

  function readDocument(text: string): void {
    let parsed: unknown;
    try {
      parsed = JSON.parse(text);
    } catch {
      throw fault(`the JSON that starts here is damaged or cut off. ${EXPECTED}`);
    }
    for (const message of [parsed].flat()) read(message as Partial<ChangeMessage> | null, JSON.stringify(message));
  }

  function read(message: Partial<ChangeMessage> | null, line: string): void {
    const op = message?.op ?? (message?.mc ? 'mcm' : '');
    if (op !== 'mcm' && !OTHER_OPS.includes(op)) throw fault(`this is JSON, but not a stream message. ${EXPECTED}`);
    recognised = true;
    orders ||= op === 'ocm';
    if (op !== 'mcm' || message?.mc == null) return;
    markets = true;
    const { pt } = message;
    if (typeof pt !== 'number' || pt < PLAUSIBLE_TIMES[0] || pt > PLAUSIBLE_TIMES[1]) {
      throw fault('the message has no publish time in milliseconds ("pt").');
    }
    try {
      handlers.onMessage(message as TimedMessage, line);
    } catch (error) {
      throw error instanceof MalformedMessage ? fault(error.message.replace('The stream', 'the')) : error;
    }
  }

  // Trimming takes off a byte order mark too, which files joined end to end have in the middle.
  function take(line: string): void {
    const trimmed = line && line.trim();
    if (document !== undefined) {
      document += trimmed;
      if (document.length > RECORDING_LIMITS.lineLength) throw overLimit('JSON that starts here', lineNumber);
      return;
    }
    lineNumber++;
    if (!trimmed) return;
    if (broken) throw broken.error;
    if (!recognised && STARTS_A_DOCUMENT.test(trimmed)) {
      document = trimmed;
      return;
    }
    const message = parse(trimmed);
    if (message !== undefined) read(message, trimmed);
  }

  const decoder = new TextDecoder();
  let unfinished = '';
  let endedInReturn = false;
  for (let bytes = await pull(); bytes; bytes = await pull()) {
    const text = decoder.decode(bytes, { stream: true });
    // A CRLF may fall across two pieces.
    const lines = (endedInReturn ? text.replace(/^\n/, '') : text).split(text.includes('\r') ? /\r\n?|\n/ : '\n');
    endedInReturn = text.endsWith('\r');
    lines[0] = unfinished + lines[0];
    if (lines[0].length > RECORDING_LIMITS.lineLength) throw overLimit('line', lineNumber + 1);
    unfinished = lines.pop() ?? '';
    for (const line of lines) take(line);
  }
  atEnd = true;
  take(unfinished);
  if (document !== undefined) readDocument(document);

  if (broken) handlers.onCutOffLine(broken.lineNumber);
  if (orders && !markets) {
    throw new NotARecording(
      name,
      'this records the order stream, which has bets but no prices. Open a market stream file.',
    );
  }
}

export interface StreamHandlers extends Pick<MessageHandlers, 'onMessage'> {
  /** Awaited before each 64 KB of text. */
  onPause?(): void | Promise<void>;
  onCutOff?(): void;
}

/** Unpacks one file of any size and passes its messages on, keeping none. Rejects with a RecordingError. */
export function streamMessages(member: Member, handlers: StreamHandlers): Promise<void> {
  const onCutOff = (): void => handlers.onCutOff?.();
  function onFile(name: string, pull: Pull): Promise<void> {
    const pausing: Pull = async () => {
      await handlers.onPause?.();
      return pull();
    };
    return readMessages(name, pausing, { onMessage: handlers.onMessage, onCutOffLine: onCutOff });
  }
  return unpack(member, { onFile, onCutOff }, NO_TOTALS);
}
