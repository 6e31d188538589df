import { readStrategy, STRATEGY_LIMITS, type Strategy, writeStrategy } from '@greenbook/strategy';
import { pickFile } from '../../platform/pick-file';
import { shareFile } from '../../platform/share-file';

/** Enough to show that a file is too long, without reading a recording that was picked by mistake. */
const MOST_BYTES = 10 * STRATEGY_LIMITS.characters;

/** Undefined if the picker is dismissed. Rejects with the line, field and cause. */
export async function openStrategyFile(): Promise<Strategy | undefined> {
  const file = await pickFile();
  if (!file) return undefined;
  try {
    return readStrategy(new TextDecoder().decode(await file.read(0, Math.min(file.size, MOST_BYTES))), file.name);
  } finally {
    file.close();
  }
}

export function fileStem({ name }: Strategy): string {
  return (
    name
      .toLowerCase()
      .replace(/[^a-z\d]+/g, '-')
      .replace(/^-|-$/g, '') || 'strategy'
  );
}

export function shareStrategy(strategy: Strategy): Promise<void> {
  return shareFile(`${fileStem(strategy)}.json`, 'application/json', writeStrategy(strategy));
}
