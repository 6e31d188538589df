import { runningProfit } from '@greenbook/domain';
import { limitsSentence, plainText, ruleLines } from '@greenbook/strategy';
import escapeHtml from 'escape-html';
import { afterCommission } from '../results.ts';
import { counts, type Report } from './report.ts';
import { figuresOf, notesOf, POUNDS, verdictOf } from './words.ts';

const WIDTH = 720;
const HEIGHT = 220;

const STYLE = `
:root { color-scheme: light dark; --line: #8884; --profit: light-dark(#096B43, #45D496); --loss: light-dark(#B3261E, #FF8A7D) }
body { max-width: ${WIDTH}px; margin: 24px auto; padding: 0 16px; font: 15px/1.45 "IBM Plex Sans", system-ui, sans-serif;
  background: light-dark(#FFF, #0B1110); color: light-dark(#111A16, #E7EEEA); overflow-wrap: anywhere }
h1 { font-size: 22px } h2 { font-size: 17px; margin-top: 32px }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums }
th, td { padding: 6px 8px 6px 0; border-bottom: 1px solid var(--line); text-align: left }
tr > :last-child { text-align: right; padding-right: 0; white-space: nowrap }
figure { margin: 24px 0 } figcaption { font-size: 13px } svg { width: 100%; overflow: visible }`;

/** Every piece of text reaches the page through here. */
const tag = (name: string, text: string): string => `<${name}>${escapeHtml(text)}</${name}>`;

function table(rows: string[][], head: string[] = []): string {
  const row = (cell: string, cells: string[]): string => `<tr>${cells.map((text) => tag(cell, text)).join('')}</tr>`;
  return `<table>${head.length > 0 ? row('th', head) : ''}${rows.map((cells) => row('td', cells)).join('\n')}</table>`;
}

function section(title: string, items: unknown[], body: string): string {
  return items.length === 0 ? '' : tag('h2', title) + body;
}

function chart({ results, profit }: Report): string {
  const profits = results.filter(counts).map(afterCommission);
  if (profits.length === 0) return '';
  const points = runningProfit(profits, WIDTH / 2);
  const nets = points.map(({ net }) => net);
  const [low, high] = [Math.min(...nets), Math.max(...nets)];
  const y = (net: number): string => ((HEIGHT * (high - net)) / (high - low || 1)).toFixed(1);
  const line = points.map(({ markets, net }) => `${((WIDTH * markets) / profits.length).toFixed(1)},${y(net)}`);
  const colour = `var(--${profit < 0 ? 'loss' : 'profit'})`;
  return `<figure><svg viewBox="0 0 ${WIDTH} ${HEIGHT}" role="img" aria-label="Running profit">
<path d="M0,${y(0)}H${WIDTH}" stroke="currentColor" stroke-dasharray="2 4"/>
<path d="M${line.join('L')}V${y(0)}Z" fill="${colour}" fill-opacity="0.14"/>
<path d="M${line.join('L')}" fill="none" stroke="${colour}" stroke-width="2" stroke-linejoin="round"/></svg>
${tag('figcaption', `Running profit, market by market. High ${POUNDS.profit(high)}, low ${POUNDS.profit(low)}.`)}</figure>`;
}

/** One file, with no script, that loads nothing. */
export function reportHtml(report: Report): string {
  const { strategy, sweep, results, unread } = report;
  const rules = strategy.rules.map((rule, index) => {
    const lines = ruleLines(strategy, index, POUNDS).map(
      ({ sentence, depth }) => `<div style="margin-left: ${16 * depth}px">${escapeHtml(plainText(sentence))}</div>`,
    );
    return tag('h3', rule.name) + lines.join('');
  });
  const swept = (sweep?.earlier ?? []).map(({ value, traded, profit }) => [
    `${value}`,
    `${traded}`,
    POUNDS.profit(profit),
  ]);
  const markets = results.map((result) => [
    POUNDS.time(result.startTime),
    `${result.eventName}, ${result.marketName}`,
    String(result.betCount),
    result.settled ? POUNDS.profit(afterCommission(result)) : 'No result',
  ]);
  return [
    '<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width">',
    tag('title', `Back-test of ${strategy.name}`),
    `<style>${STYLE}</style>`,
    tag('h1', `Back-test of ${strategy.name}`),
    ...[verdictOf(report), ...notesOf(report)].map((note) => tag('p', note)),
    table(figuresOf(report)),
    chart(report),
    section('The sweep, on the earlier markets', swept, table(swept, [sweep?.parameter ?? '', 'Markets', 'Profit'])),
    section('Could not be read', unread, `<ul>${unread.map((cause) => tag('li', cause)).join('')}</ul>`),
    section('The strategy', rules, rules.join('') + tag('p', plainText(limitsSentence(strategy, POUNDS)))),
    section('Markets', markets, table(markets, ['Start', 'Market', 'Bets', 'Profit'])),
    '</html>\n',
  ].join('\n');
}
