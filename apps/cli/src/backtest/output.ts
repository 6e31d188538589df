import { figuresOf, notesOf, POUNDS, type Report, verdictOf } from '@greenbook/backtest';
import { toDecimal } from '@greenbook/domain';

const UNREAD_SHOWN = 20;

/** A recording's names are other people's text, and could steer a terminal. */
const printable = (text: string): string => text.replace(/\p{Cc}/gu, ' ');

export function reportText(report: Report): string {
  const { strategy, messages, sweep, unread } = report;
  const swept = (sweep?.earlier ?? []).map(
    ({ value, profit, traded }) =>
      `  ${sweep?.parameter} = ${value}: ${POUNDS.profit(profit)} in ${traded} earlier markets`,
  );
  return [
    `${strategy.name}, over ${messages} messages`,
    ...swept,
    '',
    ...figuresOf(report).map(([label, value]) => `  ${label.padEnd(25)}${value}`),
    '',
    verdictOf(report),
    ...notesOf(report),
    ...unread.slice(0, UNREAD_SHOWN).map((cause) => `Could not read ${cause}`),
    ...(unread.length > UNREAD_SHOWN
      ? [`And ${unread.length - UNREAD_SHOWN} more, which --json or --html lists.`]
      : []),
  ]
    .map(printable)
    .join('\n');
}

/** Money is in pounds. */
export function reportJson(report: Report): string {
  const { markets, messages, bets, traded, filteredOut, strikeRate, mayBeLuck, budgetSpentAt, unread, sweep } = report;
  return JSON.stringify({
    strategy: report.strategy.name,
    ...{ markets, messages, bets, traded, filteredOut },
    profit: toDecimal(report.profit),
    commission: toDecimal(report.commission),
    drawdown: toDecimal(report.drawdown),
    interval: report.interval?.map(toDecimal) ?? null,
    ...{ strikeRate, mayBeLuck, budgetSpentAt, unread },
    sweep: sweep && {
      ...sweep,
      earlier: sweep.earlier.map((each) => ({
        value: each.value,
        traded: each.traded,
        profit: toDecimal(each.profit),
      })),
    },
  });
}

/** One line on standard error: rewritten in a terminal, and every few seconds in a log. */
export function progressLine(totalBytes: number): { add(bytes: number, markets: number): void; end(): void } {
  const { isTTY } = process.stderr;
  const everyMs = isTTY ? 200 : 5000;
  const started = performance.now();
  let shown = started;
  let done = 0;
  return {
    add(bytes, markets) {
      done += bytes;
      const now = performance.now();
      if (now < shown + everyMs || done === 0) return;
      shown = now;
      const left = Math.ceil((((now - started) / done) * (totalBytes - done)) / 1000);
      const text = `${Math.floor((100 * done) / totalBytes)}%, ${markets} markets, about ${left} s left`;
      process.stderr.write(isTTY ? `\r\x1b[K${text}` : `${text}\n`);
    },
    end: () => void (isTTY && process.stderr.write('\r\x1b[K')),
  };
}
