import { CODE_LIFE_MS, type Devices, openDevices } from '@greenbook/host';
import { pairingLink } from '@greenbook/host-link';
import type { Command } from 'commander';
import { renderUnicodeCompact } from 'uqr';

export function printPairingCode(devices: Devices, url: string, readOnly = false): void {
  const code = devices.newCode({ readOnly });
  const link = pairingLink(url, code);
  console.log(`${renderUnicodeCompact(link, { border: 2 })}
Pair one device${readOnly ? ', to watch only,' : ''} within ${CODE_LIFE_MS / 60_000} minutes. Open or scan ${link}
or choose "Connect to my host" in the app, and enter:
  Address  ${url}
  Code     ${code}`);
}

/** They work beside a running host, which sees each change at once. */
export function addDeviceCommands(host: Command, folder: () => string): void {
  host
    .command('pair')
    .description('print a single-use code and QR for a new device')
    .option('--read-only', 'the device may watch, but not bet or change anything')
    .action(async ({ readOnly }: { readOnly?: boolean }) => {
      const { devices, url } = await openDevices(folder());
      if (url === undefined)
        throw new Error(`No host has run from ${folder()} yet. Start it first, with the same options.`);
      printPairingCode(devices, url, readOnly);
    });

  host
    .command('devices')
    .description('list the paired devices')
    .action(async () => {
      const paired = (await openDevices(folder())).devices.list();
      if (paired.length === 0) console.log('No device is paired.');
      for (const { id, name, readOnly, pairedAt } of paired) {
        const day = new Date(pairedAt).toISOString().slice(0, 10);
        console.log(`${String(id).padStart(3)}  paired ${day}  ${readOnly ? 'read-only' : 'can bet  '}  ${name}`);
      }
    });

  host
    .command('revoke')
    .description('shut a device out at once')
    .argument('<number>', 'its number in the list of devices')
    .action(async (number: string) => {
      const { devices } = await openDevices(folder());
      if (!/^\d+$/.test(number) || !devices.revoke(Number(number))) {
        throw new Error(`There is no device ${number}. "greenbook host devices" lists their numbers.`);
      }
      console.log(`Device ${number} is revoked. The stops that it set stay armed.`);
    });
}
