import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

const EMAIL = 'Enter an e-mail address, such as name@example.com.';

/** Phone keyboards add a capital and a trailing space. */
export const emailSchema = z.string().trim().toLowerCase().max(254, EMAIL).pipe(z.email(EMAIL));

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters at most.`);
