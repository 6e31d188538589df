import type { RaceCard } from '@greenbook/domain';
import { isDefined, isEmpty, pickBy } from 'remeda';
import { z } from 'zod';

const SILKS = 'https://content-cache.cdnbf.net/feeds_images/Horses/SilkColours/';

/** A card is only an ornament, so a part that cannot be read is left out and the market still opens. */
const part = (pattern: RegExp): z.ZodType<string | undefined> =>
  z.string().trim().max(100).regex(pattern).optional().catch(undefined);

/** A runner's metadata, which only horses have more of than an id. */
export const raceCard = z
  .object({
    CLOTH_NUMBER: part(/^[1-9]\w{0,2}$/),
    // A race over jumps has no stalls, and a draw of 0.
    STALL_DRAW: part(/^[1-9]\d?$/),
    JOCKEY_NAME: part(/\S/),
    COLOURS_FILENAME: part(/^[\w-]+(\/[\w-]+)*\.\w+$/),
  })
  .transform(({ CLOTH_NUMBER, STALL_DRAW, JOCKEY_NAME, COLOURS_FILENAME }): RaceCard | undefined => {
    const silksUrl = COLOURS_FILENAME && SILKS + COLOURS_FILENAME;
    const card = pickBy({ cloth: CLOTH_NUMBER, draw: STALL_DRAW, jockey: JOCKEY_NAME, silksUrl }, isDefined);
    return isEmpty(card) ? undefined : card;
  })
  .optional()
  .catch(undefined);
