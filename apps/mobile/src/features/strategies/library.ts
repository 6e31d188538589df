import { readStrategy, type Strategy } from '@greenbook/strategy';
import { createSelector, type UnknownAction } from '@reduxjs/toolkit';
import { sortBy, sumBy } from 'remeda';
import { selectSettings, settingsEdited } from '../../state/synced.ts';

/** They share the sync document's megabyte with the filters. */
const MAX_STRATEGIES = 100;
const MAX_CHARACTERS = 400_000;

/** One that a later version of the app saved may not be readable here. It is kept all the same. */
export type Saved = { id: string; text: string } & (
  | { strategy: Strategy; problem?: undefined }
  | { strategy?: undefined; problem: string }
);

function read(id: string, text: string): Saved {
  try {
    return { id, text, strategy: readStrategy(text, 'The strategy') };
  } catch (error) {
    return { id, text, problem: (error as Error).message };
  }
}

const selectTexts = createSelector(selectSettings, ({ strategies }) => strategies);

export const selectLibrary = createSelector(selectTexts, (texts) =>
  sortBy(
    Object.entries(texts).flatMap(([id, text]) => (text === null ? [] : [read(id, text)])),
    ({ strategy }) => strategy?.name.toLowerCase() ?? '~',
  ),
);

export function strategySaved(id: string, strategy: Strategy): UnknownAction {
  return settingsEdited({ strategies: { [id]: JSON.stringify(strategy) } });
}

export function strategyDeleted(id: string): UnknownAction {
  return settingsEdited({ strategies: { [id]: null } });
}

export function whyNoRoom(library: Saved[], id: string, strategy: Strategy): string | undefined {
  const others = library.filter((saved) => saved.id !== id);
  const characters = sumBy(others, ({ text }) => text.length) + JSON.stringify(strategy).length;
  const full = others.length >= MAX_STRATEGIES || characters > MAX_CHARACTERS;
  return full ? 'There is no room for more strategies. Delete one first.' : undefined;
}
