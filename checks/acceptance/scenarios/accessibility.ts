import assert, { AssertionError } from 'node:assert/strict';
import type { Scenario } from '../scenario.ts';
import { tour } from '../tour.ts';

export const scenarios: Scenario[] = [
  {
    name: 'axe finds nothing serious on any screen or sheet, in either theme',
    async run(world) {
      const faults: string[] = [];
      await tour(world, (name) =>
        world.app.expectAccessible().catch((error: unknown) => {
          if (!(error instanceof AssertionError)) throw error;
          faults.push(`${name}: ${error.message}`);
        }),
      );
      assert.deepEqual(faults, []);
    },
  },
];
