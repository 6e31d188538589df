import { SPORT } from '@greenbook/domain';
import type { Path } from './format/conditions.ts';
import { type Strategy, strategySchema } from './format/strategy.ts';

/** An example to start from. None promises a profit, and none has limits: those are the trader's to choose. */
export interface Template {
  id: string;
  summary: string;
  strategy: Strategy;
  /** Short names for its numbers, for the command line. */
  parameters: Record<string, Path>;
}

const seconds: Path = ['rules', 0, 'when', 'seconds'];
const condition = (index: number): Path => ['rules', 0, 'if', index, 'value'];
const action = (field: string): Path => ['rules', 0, 'do', 0, field];

function template(id: string, summary: string, parameters: Template['parameters'], fields: object): Template {
  const strategy = strategySchema.parse({ version: 1, name: id, ...fields });
  return { id, summary, strategy, parameters: { ...parameters, stake: action('stake') } };
}

const LAY = { type: 'lay', stake: 2, at: 'lay' };
const EACH = { type: 'each' };
const FAVOURITE = { type: 'rank', from: 1, to: 1 };
const HELD = { type: 'held' };
const CLOSE = [{ type: 'cancel' }, { type: 'close' }];

export const TEMPLATES: readonly Template[] = [
  template(
    'lay-favourite',
    'Lays the favourite just before the off.',
    { seconds, maxPrice: condition(0) },
    {
      offers: 'real',
      rules: [
        {
          name: 'Lay',
          when: { type: 'beforeOff', seconds: 60 },
          runners: FAVOURITE,
          if: [{ type: 'price', price: 'lay', is: 'atMost', value: 10 }],
          do: [LAY],
          per: 'market',
        },
      ],
    },
  ),
  template(
    'back-steamer',
    'Backs a runner whose price is falling.',
    { seconds, ticks: condition(0), maxPrice: condition(1) },
    {
      offers: 'real',
      rules: [
        {
          name: 'Back',
          when: { type: 'beforeOff', seconds: 300 },
          runners: EACH,
          if: [
            { type: 'belowHigh', price: 'lastTraded', is: 'atLeast', value: 3 },
            { type: 'price', price: 'back', is: 'atMost', value: 20 },
          ],
          do: [{ type: 'back', stake: 2, at: 'back' }],
        },
      ],
    },
  ),
  template(
    'lay-in-running',
    'Lays an outsider that trades short in play.',
    { trigger: condition(0), minPriceAtOff: condition(1) },
    {
      offers: 'real',
      rules: [
        {
          name: 'Lay',
          when: { type: 'inPlay' },
          runners: EACH,
          if: [
            { type: 'price', price: 'lastTraded', is: 'atMost', value: 2 },
            { type: 'priceAtOff', price: 'lastTraded', is: 'atLeast', value: 3 },
          ],
          do: [LAY],
        },
      ],
    },
  ),
  template(
    'weight-of-money',
    'Lays a runner when most of the money is on one side.',
    { seconds, maxPrice: condition(0), percent: condition(2) },
    {
      offers: 'real',
      rules: [
        {
          name: 'Lay',
          when: { type: 'beforeOff', seconds: 300 },
          runners: EACH,
          if: [
            { type: 'price', price: 'lay', is: 'atMost', value: 10 },
            { type: 'spread', is: 'exactly', value: 1 },
            { type: 'weightOfMoney', is: 'atLeast', value: 75 },
          ],
          do: [LAY],
        },
      ],
    },
  ),
  template(
    'scalp',
    'Trades the favourite for a tick, with a stop, and closes before the off.',
    { seconds, offsetTicks: action('offsetTicks'), stopTicks: action('stopTicks') },
    {
      markets: { sports: [SPORT.horseRacing], marketTypes: ['WIN'] },
      rules: [
        {
          name: 'Enter',
          when: { type: 'beforeOff', seconds: 300 },
          runners: FAVOURITE,
          if: [
            { type: 'secondsToOff', is: 'atLeast', value: 60 },
            { type: 'spread', is: 'exactly', value: 1 },
            { type: 'unmatchedBets', is: 'exactly', value: 0 },
            { type: 'not', of: [{ type: 'holding' }] },
          ],
          do: [{ type: 'back', stake: 10, at: 'lay', offsetTicks: 1, stopTicks: 4, cancelAfterSeconds: 20 }],
          times: 5,
          per: 'market',
          waitSeconds: 10,
        },
        { name: 'Close', when: { type: 'beforeOff', seconds: 10 }, runners: HELD, do: CLOSE },
      ],
    },
  ),
  template(
    'lay-the-draw',
    'Lays the draw at kick-off, and closes when it drifts or shortens far.',
    { seconds, maxPrice: condition(0) },
    {
      markets: { sports: [SPORT.soccer], marketTypes: ['MATCH_ODDS'] },
      rules: [
        {
          name: 'Lay',
          when: { type: 'beforeOff', seconds: 60 },
          runners: { type: 'name', name: 'The Draw' },
          if: [{ type: 'price', price: 'lay', is: 'atMost', value: 4.5 }],
          do: [{ ...LAY, stake: 5 }],
        },
        {
          name: 'Close',
          when: { type: 'inPlay' },
          runners: HELD,
          if: [
            { type: 'secondsSinceSuspension', is: 'atLeast', value: 30 },
            { type: 'spread', is: 'atMost', value: 5 },
            {
              type: 'any',
              of: [
                { type: 'moveSinceOff', price: 'back', is: 'atLeast', value: 10 },
                { type: 'price', price: 'back', is: 'atMost', value: 2 },
              ],
            },
          ],
          do: CLOSE,
        },
      ],
    },
  ),
];

export function findTemplate(id: string): Template | undefined {
  return TEMPLATES.find((each) => each.id === id);
}
