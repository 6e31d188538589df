// One file, since each test file that needs a database pays seconds to make one.
import { accountCases } from './account-cases.ts';
import { onEachDatabase } from './backend.ts';
import { LIMITS, limitCases } from './limit-cases.ts';
import { syncCases } from './sync-cases.ts';

onEachDatabase(
  () => LIMITS,
  (backend) => {
    accountCases(backend);
    syncCases(backend);
    limitCases(backend);
  },
);
