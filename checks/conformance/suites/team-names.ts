import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { findEventOfMatch } from '@greenbook/text';
import type { Suite } from '../suite.ts';

interface Cases {
  matches: { home: string; away: string; kickoff: string; eventName: string }[];
  events: { eventName: string; marketStartTime: string }[];
}

const SHARE_TO_FIND = 0.95;

export const suite: Suite = function* (dir) {
  const file = join(dir, 'cases', 'team-names.json');
  if (!existsSync(file)) return;
  const cases = JSON.parse(readFileSync(file, 'utf8')) as Cases;
  const events = cases.events.map(({ eventName, marketStartTime }) => ({
    eventName,
    startTime: Date.parse(marketStartTime),
  }));
  const matches = cases.matches.map(({ home, away, kickoff, eventName }) => ({
    name: `${home} v ${away}`,
    eventName,
    find: (among: typeof events) => findEventOfMatch({ home, away, kickoff: Date.parse(kickoff) }, among)?.eventName,
  }));

  for (const { name, eventName, find } of matches) {
    yield {
      name: `${name} is taken for no other event`,
      run() {
        assert.equal(find(events) ?? eventName, eventName);
        assert.equal(find(events.filter((event) => event.eventName !== eventName)), undefined);
      },
    };
  }
  yield {
    name: `at least ${SHARE_TO_FIND * 100}% of ${matches.length} matches find their event`,
    run() {
      const missed = matches.filter(({ eventName, find }) => find(events) !== eventName).map(({ name }) => name);
      assert.ok(matches.length - missed.length >= SHARE_TO_FIND * matches.length, `Not found: ${missed.join('; ')}`);
    },
  };
};
