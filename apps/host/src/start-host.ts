import { checkListening, type Listening, startHttpServer } from './link/http-server.ts';
import { type Defer, type HostOptions, type OpenHost, openHost } from './open-host.ts';
import { lockFolder, openDatabase } from './storage/database.ts';
import { type Devices, devicesIn } from './storage/devices.ts';
import { journalsIn } from './storage/journals.ts';

const ADDRESS = 'v1/address';

export interface RunningHost extends OpenHost {
  /** Where devices reach it. */
  url: string;
  /** Where it listens. */
  localUrl: string;
  devices: Devices;
  close(): Promise<void>;
}

export interface StartOptions extends HostOptions, Listening {
  /** Runs once the folder is this host's, and before its sign-in and journal are read. */
  prepare?: (() => Promise<void>) | undefined;
}

export async function startHost(options: StartOptions): Promise<RunningHost> {
  checkListening(options);
  const undos: (() => unknown)[] = [];
  const defer: Defer = (undo) => void undos.unshift(undo);
  async function close(): Promise<void> {
    for (const undo of undos.splice(0)) await undo();
  }

  try {
    defer(lockFolder(options.folder));
    await options.prepare?.();
    const database = openDatabase(options.folder);
    defer(() => database.close());
    const { hosted, links } = await openHost(options, database, defer);
    const server = await startHttpServer(options, links, () => hosted.served.state().exchange === 'connected');
    defer(() => server.close());
    const url = options.publicUrl ?? server.url;
    await journalsIn(database)('host').write([[ADDRESS, url]]);
    return { hosted, links, url, localUrl: server.url, devices: devicesIn(database), close };
  } catch (error) {
    await close();
    throw error;
  }
}

/** For the terminal's commands, beside a running host or without one. `url` is where the host last ran. */
export async function openDevices(folder: string): Promise<{ devices: Devices; url: string | undefined }> {
  const database = openDatabase(folder);
  return { devices: devicesIn(database), url: (await journalsIn(database)('host').load()).get(ADDRESS) };
}
