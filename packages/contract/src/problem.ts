import { z } from 'zod';

/** The body of every refusal. The message is a sentence for the trader; `field` says where to show it. */
export const problemSchema = z.object({ code: z.string(), message: z.string(), field: z.string().optional() });

export type Problem = z.infer<typeof problemSchema>;
