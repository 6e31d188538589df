// For each call about orders or money: the client must give what the recorded result says.
import assert from 'node:assert/strict';
import { createOrderVenue } from '@greenbook/betfair';
import type { Order, Side } from '@greenbook/domain';
import { hundredths, type Playback } from './playback.ts';
import type { Reader } from './read-markets.ts';

interface Report {
  status: string;
  errorCode?: string;
  betId?: string;
  sizeMatched?: number;
  sizeCancelled?: number;
  averagePriceMatched?: number;
  instruction?: {
    betId: string;
    selectionId: number;
    handicap?: number;
    side: Side;
    customerOrderRef?: string;
    limitOrder?: { size: number; price: number };
  };
  cancelInstructionReport?: Report;
  placeInstructionReport?: Report;
}

interface Execution extends Report {
  marketId?: string;
  instructionReports?: Report[];
}

interface Row {
  betId?: string;
  marketId: string;
  selectionId: number;
  side: Side;
  placedDate: string;
  priceSize?: { price: number };
  averagePriceMatched?: number;
  sizeMatched?: number;
  sizeRemaining?: number;
  sizeCancelled?: number;
  sizeLapsed?: number;
  sizeVoided?: number;
  priceMatched?: number;
  sizeSettled?: number;
  profit?: number;
  commission?: number;
}

const SIZES = ['sizeMatched', 'sizeRemaining', 'sizeCancelled', 'sizeLapsed', 'sizeVoided'] as const;

/** A call that failed as a whole may report no instruction. The one that was sent then shares its fate. */
function reportsOf(call: Execution): Report[] {
  return call.instructionReports?.length ? call.instructionReports : [call];
}

function betIdOf(report: Report | undefined, i: number): string {
  return report?.instruction?.betId ?? String(i + 1);
}

/** A failure must name one of the recorded codes, and the telling one where the other only points to it. */
function sameVerdict(outcome: { status: string; code?: string } | undefined, report: Report, call: Execution): void {
  if (report.status === 'SUCCESS') return assert.equal(outcome?.status, 'accepted');
  const own =
    report.errorCode === 'ERROR_IN_ORDER' && call.errorCode !== 'BET_ACTION_ERROR' ? undefined : report.errorCode;
  const code = own ?? call.errorCode ?? report.errorCode;
  const inDoubt = report.status === 'TIMEOUT' || code === 'BET_IN_PROGRESS' || code === 'DUPLICATE_TRANSACTION';
  assert.equal(outcome?.status, inDoubt ? 'unknown' : 'rejected');
  if (!inDoubt) assert.equal(outcome?.code, code);
}

function samePlacing(order: Order, { betId, sizeMatched, averagePriceMatched, instruction }: Report): void {
  assert.deepEqual(
    [order.betId, order.sizeMatched, Math.round(order.averagePriceMatched)],
    [betId, hundredths(sizeMatched), hundredths(averagePriceMatched)],
  );
  const limit = instruction?.limitOrder;
  if (limit) assert.deepEqual([order.price, order.size], [hundredths(limit.price), hundredths(limit.size)]);
}

function sameBet(bet: Pick<Order, 'marketId' | 'selectionId' | 'side' | 'placedAt'> | undefined, row: Row): void {
  assert.deepEqual(
    [bet?.marketId, bet?.selectionId, bet?.side, bet?.placedAt],
    [row.marketId, row.selectionId, row.side, Date.parse(row.placedDate)],
  );
}

async function listClearedOrders({ clearedOrders = [] }: { clearedOrders?: Row[] }, { link }: Playback): Promise<void> {
  const venue = createOrderVenue(link);
  if (clearedOrders.some((row) => row.betId === undefined)) {
    const markets = await venue.listSettledMarkets({ from: 0, to: 1 });
    return assert.deepEqual(
      markets.map((each) => [each.marketId, each.profit, each.commission]),
      clearedOrders.map((row) => [row.marketId, hundredths(row.profit), hundredths(row.commission)]),
    );
  }
  const ended = await venue.listEndedOrders({ betIds: ['1'] });
  assert.deepEqual(new Set(ended.map(({ betId }) => betId)), new Set(clearedOrders.map(({ betId }) => betId)));
  for (const row of clearedOrders) {
    const settled = (await venue.listSettledBets(row.marketId)).find(({ betId }) => betId === row.betId);
    sameBet(settled ?? ended.find(({ betId }) => betId === row.betId), row);
    if (!row.sizeSettled) continue;
    assert.deepEqual(
      [settled?.size, settled?.price, settled?.profit],
      [row.sizeSettled, row.priceMatched, row.profit].map(hundredths),
    );
  }
}

export const ORDER_READERS = {
  listClearedOrders,

  async listCurrentOrders({ currentOrders = [] }: { currentOrders?: Row[] }, { link }: Playback) {
    const orders = await createOrderVenue(link).listOrders({});
    const sized = currentOrders.filter((row) => SIZES.some((size) => row[size]));
    assert.equal(orders.length, sized.length);
    for (const row of sized) {
      const order = orders.find(({ betId }) => betId === row.betId);
      sameBet(order, row);
      assert.deepEqual(
        [order?.price, Math.round(order?.averagePriceMatched ?? 0), ...SIZES.map((size) => order?.[size])],
        [
          row.priceSize?.price || row.averagePriceMatched,
          row.averagePriceMatched,
          ...SIZES.map((size) => row[size]),
        ].map(hundredths),
      );
    }
  },

  async getAccountFunds(
    funds: { availableToBetBalance: number; exposure?: number; exposureLimit?: number },
    { link }: Playback,
  ) {
    assert.deepEqual(await createOrderVenue(link).funds(), {
      available: hundredths(funds.availableToBetBalance),
      exposure: Math.abs(hundredths(funds.exposure)),
      ...(funds.exposureLimit ? { exposureLimit: Math.abs(hundredths(funds.exposureLimit)) } : {}),
    });
  },

  async cancelOrders(call: Execution, { link }: Playback) {
    const venue = createOrderVenue(link);
    if (!call.instructionReports?.length) return sameVerdict(await venue.cancelAll('account'), call, call);
    const outcomes = await venue.cancel('1.1', call.instructionReports.map(betIdOf));
    call.instructionReports.forEach((report, i) => {
      const outcome = outcomes[i];
      sameVerdict(outcome, report, call);
      if (outcome?.status === 'accepted') assert.equal(outcome.sizeCancelled, hundredths(report.sizeCancelled));
    });
  },

  async updateOrders(call: Execution, { link }: Playback) {
    const outcomes = await createOrderVenue(link).setPersistence('1.1', reportsOf(call).map(betIdOf), 'PERSIST');
    reportsOf(call).forEach((report, i) => sameVerdict(outcomes[i], report, call));
  },

  async placeOrders(call: Execution, { link }: Playback) {
    const instructions = reportsOf(call).map(({ instruction }, i) => ({
      selectionId: instruction?.selectionId ?? 1,
      handicap: instruction?.handicap ?? 0,
      side: instruction?.side ?? 'BACK',
      price: hundredths(instruction?.limitOrder?.price ?? 2),
      size: hundredths(instruction?.limitOrder?.size ?? 2),
      orderRef: instruction?.customerOrderRef ?? `bet${i}`,
      persistence: 'LAPSE' as const,
    }));
    const outcomes = await createOrderVenue(link).place({ marketId: '1.1', marketVersion: 1, instructions });
    reportsOf(call).forEach((report, i) => {
      const outcome = outcomes[i];
      sameVerdict(outcome, report, call);
      if (outcome?.status === 'accepted') samePlacing(outcome.order, report);
    });
  },

  async replaceOrders(call: Execution, { link }: Playback) {
    const moves = reportsOf(call).map((each, i) => ({
      betId: betIdOf(each.cancelInstructionReport, i),
      newPrice: 200,
    }));
    const outcomes = await createOrderVenue(link).replace('1.1', 1, moves);
    reportsOf(call).forEach(({ cancelInstructionReport: cancel, placeInstructionReport: place, ...report }, i) => {
      const outcome = outcomes[i];
      if (cancel?.status !== 'SUCCESS') return sameVerdict(outcome, cancel ?? report, call);
      assert.ok(outcome && 'sizeCancelled' in outcome, `The move is ${outcome?.status}`);
      assert.equal(outcome.sizeCancelled, hundredths(cancel.sizeCancelled));
      assert.equal(outcome.status, place?.status === 'SUCCESS' ? 'accepted' : 'cancelledNotPlaced');
      if (outcome.status === 'accepted' && place) samePlacing(outcome.order, place);
    });
  },
} satisfies Record<string, Reader>;
