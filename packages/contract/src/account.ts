import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

const EMAIL = 'Enter an e-mail address, such as name@example.com.';

/** Phone keyboards add a capital and a trailing space. */
const emailSchema = z.string().trim().toLowerCase().max(254, EMAIL).pipe(z.email(EMAIL));

const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters at most.`);

const password = z
  .string()
  .min(1, 'Enter your password.')
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters at most.`);

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });
export const signInSchema = z.object({ email: emailSchema, password });
export const forgotPasswordSchema = z.object({ email: emailSchema });
export const resetPasswordSchema = z.object({ token: z.string().max(200), password: newPasswordSchema });
export const deleteAccountSchema = z.object({ password });

/** The token goes back as `Authorization: Bearer`. It opens the backend alone, never the exchange. */
export const backendSessionSchema = z.object({
  token: z.string().min(1),

  email: z.string(),
});

export type BackendSession = z.infer<typeof backendSessionSchema>;
