import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSteadyClock } from '../src/ports/index.ts';
import { ManualClock } from '../src/testing/index.ts';

const START = Date.parse('2030-05-01T12:00:00Z');

function device({ knowsUptime = true, timersByWall = false } = {}) {
  const awake = new ManualClock(0, () => Promise.resolve());
  const state = { setBy: 0, slept: 0, hidden: false };
  const wall = () => START + awake.now() + state.slept + state.setBy;
  const byWall = (delayMs, run) => {
    const at = wall() + delayMs;
    let cancel;
    const look = () => (cancel = awake.after(10, () => (wall() >= at ? run() : look())));
    look();
    return () => cancel();
  };
  const clock = createSteadyClock({
    wall,
    monotonic: () => awake.now(),
    uptime: knowsUptime ? () => 5000 + awake.now() + state.slept : undefined,
    mayBeAsleep: () => state.hidden,
    after: timersByWall ? byWall : (delayMs, run) => awake.after(delayMs, run),
  });
  const firedAt = [];
  clock.after(20_000, () => firedAt.push(clock.now() - START));
  return { awake, state, clock, firedAt };
}

for (const setBy of [60_000, -600_000, 86_400_000]) {
  for (const options of [{}, { knowsUptime: false }, { timersByWall: true }]) {
    test(`setting the clock by ${setBy} ms changes no duration (${JSON.stringify(options)})`, async () => {
      const { awake, state, clock, firedAt } = device(options);
      await awake.advance(5000);
      state.setBy = setBy;
      await awake.advance(1000);
      assert.equal(clock.now() - START, 6000);
      await awake.advance(30_000);
      assert.deepEqual(firedAt, [20_000]);
    });
  }
}

test('a sleep counts, less any setting of the clock meanwhile, and overdue timers run on waking', async () => {
  const { awake, state, clock, firedAt } = device();
  Object.assign(state, { slept: 300_000, setBy: 3_600_000, hidden: true });
  assert.equal(clock.now() - START, 300_000);
  await awake.advance(30_000);
  assert.deepEqual(firedAt, [300_000]);
});

test('with no uptime, only a jump forward while out of sight counts as a sleep', () => {
  const { state, clock } = device({ knowsUptime: false });
  Object.assign(state, { hidden: true, setBy: -60_000 });
  assert.equal(clock.now() - START, 0);
  Object.assign(state, { hidden: false, slept: 300_000 });
  assert.equal(clock.now() - START, 300_000);
});

test('a cancelled timer stays cancelled through a sleep', async () => {
  const { awake, state, clock } = device();
  let ran = false;
  clock.after(1000, () => (ran = true))();
  state.slept = 5000;
  clock.now();
  await awake.advance(5000);
  assert.equal(ran, false);
});
