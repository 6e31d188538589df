import { createHash, randomBytes, randomInt } from 'node:crypto';
import type { Database } from './database.ts';

export const CODE_LIFE_MS = 10 * 60_000;
/** With no two signs that look alike. Twelve of them make 59 bits. */
const CODE_SIGNS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_GROUPS = [4, 4, 4];

export interface Device {
  id: number;
  name: string;
  readOnly: boolean;
  pairedAt: number;
}

interface DeviceRow {
  id: number;
  name: string;
  read_only: number;
  paired_at: number;
}

/** Keys and codes are long and random, so a plain hash is enough to keep them from a reader of the file. */
const hash = (secret: string): string => createHash('sha256').update(secret).digest('hex');
const hashCode = (typed: string): string => hash(typed.replace(/[\s-]/g, '').toUpperCase());

function deviceOf({ id, name, read_only, paired_at }: DeviceRow): Device {
  return { id, name, readOnly: read_only === 1, pairedAt: paired_at };
}

export interface Devices {
  /** Good for one device, within ten minutes. */
  newCode(options: { readOnly: boolean }): string;
  /** Uses up the code, and gives the new device's key. Undefined for a wrong, used or old code. */
  pair(code: string, name: string): string | undefined;
  withKey(key: string): Device | undefined;
  isPaired(id: number): boolean;
  list(): Device[];
  /** False if there is no such device. */
  revoke(id: number): boolean;
}

/** Who may use the host. It is read afresh each time, since the terminal's commands change it from another process. */
export function devicesIn(database: Database, now: () => number = Date.now): Devices {
  const run = (sql: string, ...values: (string | number)[]): number => database.prepare(sql).run(values).changes;
  const byKey = database.prepare('SELECT * FROM devices WHERE key_hash = ?');
  const byId = database.prepare('SELECT id FROM devices WHERE id = ?');
  const liveCode = database.prepare('SELECT read_only FROM pairing_codes WHERE code_hash = ? AND expires_at > ?');

  const pair = database.transaction((codeHash: string, name: string) => {
    const code = liveCode.get(codeHash, now()) as { read_only: number } | undefined;
    if (!code) return undefined;
    const key = randomBytes(32).toString('base64url');
    run('DELETE FROM pairing_codes WHERE code_hash = ?', codeHash);
    run('INSERT INTO devices VALUES (NULL, ?, ?, ?, ?)', hash(key), name, code.read_only, now());
    return key;
  });

  return {
    newCode({ readOnly }) {
      const sign = (): string => CODE_SIGNS.charAt(randomInt(CODE_SIGNS.length));
      const code = CODE_GROUPS.map((length) => Array.from({ length }, sign).join('')).join('-');
      run('DELETE FROM pairing_codes WHERE expires_at <= ?', now());
      run('INSERT INTO pairing_codes VALUES (?, ?, ?)', hashCode(code), Number(readOnly), now() + CODE_LIFE_MS);
      return code;
    },
    pair: (code, name) => pair.immediate(hashCode(code), name),
    withKey(key) {
      const row = byKey.get(hash(key)) as DeviceRow | undefined;
      return row && deviceOf(row);
    },
    isPaired: (id) => byId.get([id]) !== undefined,
    list: () => (database.prepare('SELECT * FROM devices ORDER BY id').all() as DeviceRow[]).map(deviceOf),
    revoke: (id) => run('DELETE FROM devices WHERE id = ?', id) > 0,
  };
}
