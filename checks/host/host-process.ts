// A host that a test can kill. It tells its parent its port, and ends with it.
import { type StandInAddress, systemClock } from '@greenbook/host';
import { startOn } from './test-host.ts';

const [standIn, options] = JSON.parse(process.argv[2] as string) as [StandInAddress, Parameters<typeof startOn>[3]];
const { localUrl } = await startOn(standIn, systemClock, console.log, options);
process.on('disconnect', () => process.exit());
process.send?.(Number(new URL(localUrl).port));
