import { type Key, subKey } from './chance.ts';
import { cricketMatch, LONGEST_CRICKET_MS } from './cricket.ts';
import { greyhoundRace, horseRace } from './racing.ts';
import { type Billing, type GeneratedMarket, MINUTE } from './script.ts';
import { type Fixture, fixtureList, type GeneratedScore, soccerMarkets, soccerScore } from './soccer.ts';
import { LONGEST_TENNIS_MS, tennisMatch } from './tennis.ts';

/** One sport's endless run of events. Event number `slot` starts `slot` intervals after 1970. */
interface Lane {
  /** The sport's digit in an id. */
  digit: number;
  everyMs: number;
  offsetMs: number;
  opensMsBefore: number;
  /** An event is of no more interest this long after its start. */
  lastsMs: number;
  stage(billing: Billing): GeneratedMarket[];
}

/** "1.9", the lane, the market's place in its event, and the slot: longer than any id of the exchange's. */
const MARKET_ID = /^1\.9(\d)(\d)(\d{8})$/;
const REMEMBERED_EVENTS = 200;

function lane(
  digit: number,
  minutes: Record<'every' | 'offset' | 'opens', number>,
  lastsMs: number,
  stage: Lane['stage'],
): Lane {
  const { every, offset, opens } = minutes;
  return { digit, everyMs: every * MINUTE, offsetMs: offset * MINUTE, opensMsBefore: opens * MINUTE, lastsMs, stage };
}

/** Which events are on at any time. */
export class Schedule {
  private readonly key: Key;
  private readonly fixtures: Fixture[];
  private readonly soccer: Lane;
  private readonly lanes: Lane[];
  private readonly events = new Map<string, GeneratedMarket[]>();

  constructor(seed: number, fixtures: readonly Fixture[]) {
    this.key = subKey(seed, 0);
    const soccer = lane(1, { every: 15, offset: 0, opens: 120 }, 180 * MINUTE, (billing) =>
      soccerMarkets(billing, this.fixtureOf(billing)),
    );
    this.soccer = soccer;
    this.fixtures = fixtureList(this.key, fixtures, (soccer.opensMsBefore + soccer.lastsMs) / soccer.everyMs);
    this.lanes = [
      soccer,
      lane(2, { every: 20, offset: 5, opens: 60 }, LONGEST_TENNIS_MS, tennisMatch),
      lane(3, { every: 30, offset: 10, opens: 60 }, LONGEST_CRICKET_MS, cricketMatch),
      lane(4, { every: 4, offset: 0, opens: 40 }, 2 * MINUTE, horseRace),
      lane(5, { every: 4, offset: 2, opens: 24 }, MINUTE, greyhoundRace),
    ];
  }

  openAt(time: number): GeneratedMarket[] {
    return this.lanes
      .flatMap((each) => slotsAt(each, time).flatMap((slot) => this.event(each, slot)))
      .filter(({ script }) => time < script.closesAt);
  }

  /** Any market that has opened by this time. */
  find(marketId: string, time: number): GeneratedMarket | undefined {
    const [, digit, index, slot] = (MARKET_ID.exec(marketId) ?? []).map(Number);
    const found = this.lanes.find((each) => each.digit === digit);
    if (!found || slot === undefined || index === undefined) return undefined;
    return this.billing(found, slot).opensAt <= time ? this.event(found, slot)[index] : undefined;
  }

  scoresAt(time: number): GeneratedScore[] {
    return slotsAt(this.soccer, time).map((slot) => {
      const billing = this.billing(this.soccer, slot);
      return soccerScore(billing, this.fixtureOf(billing), time);
    });
  }

  private fixtureOf({ slot }: Billing): Fixture {
    return this.fixtures[slot % this.fixtures.length] as Fixture;
  }

  private event(of: Lane, slot: number): GeneratedMarket[] {
    const id = `${of.digit}:${slot}`;
    const markets = this.events.get(id) ?? of.stage(this.billing(of, slot));
    if (this.events.size >= REMEMBERED_EVENTS) this.events.clear();
    this.events.set(id, markets);
    return markets;
  }

  private billing({ digit, everyMs, offsetMs, opensMsBefore }: Lane, slot: number): Billing {
    const startTime = slot * everyMs + offsetMs;
    const padded = (number: number): string => String(number).padStart(8, '0');
    return {
      key: subKey(subKey(this.key, digit), slot),
      dayKey: this.key,
      slot,
      startTime,
      opensAt: startTime - opensMsBefore,
      eventId: (number) => `9${digit}${padded(number)}`,
      marketId: (index) => `1.9${digit}${index}${padded(slot)}`,
    };
  }
}

function slotsAt({ everyMs, offsetMs, opensMsBefore, lastsMs }: Lane, time: number): number[] {
  const first = Math.max(0, Math.floor((time - lastsMs - offsetMs) / everyMs) + 1);
  const last = Math.floor((time + opensMsBefore - offsetMs) / everyMs);
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}
