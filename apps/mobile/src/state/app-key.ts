import { z } from 'zod';

/** A key goes into a header, so it may hold only visible ASCII. */
export const appKeySchema = z
  .string()
  .trim()
  .min(1, 'Enter your app key.')
  .regex(/^[!-~]*$/, 'An app key has only letters and digits, with no spaces.');
