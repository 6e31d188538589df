import type { ExitKind, NotedBet, SettledBet } from '@greenbook/domain';
import type { Bet, Engine, Journal, JournalWrite, MarketTrading, PriceFeed, Unsubscribe } from '@greenbook/engine';
import { z } from 'zod';

/** The exchange keeps settled bets for 90 days. */
const KEEP_MS = 100 * 24 * 3_600_000;

const exitKind: z.ZodType<ExitKind> = z.enum(['offset', 'stop', 'cashOut', 'hedge']);
const note = z.object({ at: z.number(), exit: exitKind.optional(), inPlay: z.boolean().optional() });
type Note = z.infer<typeof note>;

/** Apart, since why a bet was placed can be noted again after a restart, and when it matched cannot. */
const exitKey = (betId: string): string => `v1/exit/${betId}`;
const matchKey = (betId: string): string => `v1/match/${betId}`;

function parse(text: string): Note | undefined {
  try {
    return note.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

interface Parts {
  engine: Pick<Engine, 'state' | 'subscribe'>;
  feed: Pick<PriceFeed, 'book' | 'timeOfDay'>;
  journal: Journal;
}

/** Keeps for History what the exchange does not: which bets were exits, when each matched, and whether in play. */
export class BetNotes {
  private readonly parts: Parts;
  private seen: Record<string, MarketTrading> = {};
  /** Read when History first asks. */
  private notes: Promise<Map<string, Note>> | undefined;

  constructor(parts: Parts) {
    this.parts = parts;
  }

  start(): Unsubscribe {
    return this.parts.engine.subscribe(() => this.look());
  }

  async annotate(bets: SettledBet[]): Promise<NotedBet[]> {
    const notes = await (this.notes ??= this.load());
    return bets.map((bet) => {
      const match = notes.get(matchKey(bet.betId));
      return { ...bet, exit: notes.get(exitKey(bet.betId))?.exit, matchedAt: match?.at, inPlay: match?.inPlay };
    });
  }

  private look(): void {
    const { trading, phase } = this.parts.engine.state();
    const before = this.seen;
    this.seen = trading;
    if (trading === before) return;
    const made = Object.values(trading).flatMap((held) => {
      const earlier = before[held.marketId];
      if (held.matched === earlier?.matched) return [];
      const bets = new Map(earlier?.bets.map((bet) => [bet.id, bet]));
      return held.bets.flatMap((bet) => this.notesOn(bet, bets.get(bet.id), phase === 'ready'));
    });
    if (made.length === 0) return;
    void this.notes?.then((notes) => made.forEach(([key, each]) => notes.set(key, each)));
    this.write(made.map(([key, each]) => [key, JSON.stringify(each)]));
  }

  private notesOn(bet: Bet, before: Bet | undefined, live: boolean): [string, Note][] {
    if (bet.betId === undefined || bet.sizeMatched === 0 || before?.sizeMatched) return [];
    const { feed } = this.parts;
    const at = feed.timeOfDay();
    const exit = exitKind.safeParse(bet.purpose).data;
    const notes: [string, Note][] = exit ? [[exitKey(bet.betId), { at, exit }]] : [];
    // One that is found already matched, or while catching up, matched at a time that nobody saw.
    if (before && live) notes.push([matchKey(bet.betId), { at, inPlay: feed.book(bet.marketId)?.inPlay }]);
    return notes;
  }

  private async load(): Promise<Map<string, Note>> {
    // Without its notes a trade is still paired, and only says less.
    const stored = await this.parts.journal.load().catch(() => new Map<string, string>());
    const since = this.parts.feed.timeOfDay() - KEEP_MS;
    const notes = new Map<string, Note>();
    const spent: JournalWrite[] = [];
    for (const [key, text] of stored) {
      const each = parse(text);
      if (each && each.at >= since) notes.set(key, each);
      else if (each) spent.push([key, null]);
    }
    if (spent.length > 0) this.write(spent);
    return notes;
  }

  private write(writes: JournalWrite[]): void {
    this.parts.journal.write(writes).catch(() => undefined);
  }
}
