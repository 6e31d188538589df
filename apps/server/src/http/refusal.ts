import type { Problem } from '@greenbook/contract';
import type { FastifyError, FastifyInstance } from 'fastify';
import type { z } from 'zod';

/** An answer that the caller can act on, as against a fault of ours. */
export class Refusal extends Error {
  readonly statusCode: number;
  readonly problem: Problem;

  constructor(statusCode: number, problem: Problem) {
    super(problem.message);
    this.statusCode = statusCode;
    this.problem = problem;
  }
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const { path, message } = result.error.issues[0] as z.core.$ZodIssue;
  throw new Refusal(400, { code: 'INVALID_INPUT', message, field: path.join('.').slice(0, 200) || undefined });
}

export function answerErrorsAsProblems(app: FastifyInstance): void {
  app.setNotFoundHandler({ preHandler: app.rateLimit() }, () => {
    throw new Refusal(404, { code: 'NOT_FOUND', message: 'There is nothing at this address.' });
  });
  app.setErrorHandler((error: FastifyError, request, reply) => {
    if (error instanceof Refusal) return reply.code(error.statusCode).send(error.problem);
    if (error.statusCode !== undefined && error.statusCode < 500) {
      const code = error.statusCode === 413 ? 'TOO_LARGE' : 'INVALID_INPUT';
      return reply.code(error.statusCode).send({ code, message: error.message });
    }
    request.log.error({ err: error }, 'request failed');
    return reply.code(500).send({ code: 'SERVER_ERROR', message: 'The server failed. Try again shortly.' });
  });
}
