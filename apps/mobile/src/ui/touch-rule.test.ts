import { SETTLE_MS, TouchRule } from './touch-rule.ts';

const control = (more = {}) => ({ id: {}, changedAt: 0, ...more });

function finger() {
  const rule = new TouchRule();
  return (at, on, y = 0) => {
    rule.down({ x: 0, y, at });
    rule.up({ x: 0, y, at: at + 40 });
    return rule.give(on);
  };
}

test('a control takes no touch that landed just after it changed, or before', () => {
  expect(finger()(1000, control({ changedAt: 1000 - SETTLE_MS }))).toBe(true);
  expect(finger()(1000, control({ changedAt: 1001 - SETTLE_MS }))).toBe(false);
  expect(finger()(1000, control({ changedAt: 1020 }))).toBe(false);
});

test('a second tap on the same spot does nothing, whatever is there, and one elsewhere counts', () => {
  const [tap, button] = [finger(), control()];
  expect([tap(1000, button), tap(1200, button), tap(1400, control(), 10)]).toEqual([true, false, false]);
  expect([tap(1500, control(), 60), tap(2000, button, 60)]).toEqual([true, true]);
});

test("a stepper's taps all count, even as its sheet shifts, unless the first was not meant for it", () => {
  const [tap, arrow] = [finger(), control({ repeats: true })];
  expect([tap(1000, arrow), tap(1100, { ...arrow, changedAt: 1060 }), tap(1200, arrow)]).toEqual([true, true, true]);
  expect([tap(2000, control()), tap(2100, arrow), tap(2200, arrow)]).toEqual([true, false, false]);
});

test('neighbouring cells both count, unless the rows moved between the taps', () => {
  const [tap, ladder] = [finger(), control()];
  const cell = (name, changedAt = 0) => ({ ...ladder, cell: name, changedAt });
  expect([tap(1000, cell('a')), tap(1100, cell('b'), 5), tap(1200, cell('b'), 5)]).toEqual([true, true, false]);
  expect([tap(2000, cell('a')), tap(2100, cell('b', 2050))]).toEqual([true, false]);
});
