import { File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';

/** On a phone the app has its files to itself. */
export function claimDatabaseFiles(): Promise<void> {
  return Promise.resolve();
}

/** Keeps a damaged database, and its log, under another name. */
export async function setDatabaseAside(name: string): Promise<void> {
  const folder = `file://${defaultDatabaseDirectory as string}`;
  for (const part of [`${name}-wal`, name]) {
    const file = new File(folder, part);
    if (file.exists) await file.move(new File(folder, `damaged-${part}`), { overwrite: true });
  }
}
