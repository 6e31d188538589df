import { type Problem, problemSchema } from '@greenbook/contract';

const TIMEOUT_MS = 15_000;

const UNREACHABLE: Problem = { code: 'UNREACHABLE', message: 'The server cannot be reached. Check your connection.' };
const UNREADABLE: Problem = { code: 'SERVER_ERROR', message: 'The server failed. Try again shortly.' };

export class BackendError extends Error {
  readonly problem: Problem;
  /** How long the server asked us to stay away. */
  readonly waitMs: number;

  constructor(problem: Problem, waitMs = 0) {
    super(problem.message);
    this.problem = problem;
    this.waitMs = waitMs;
  }
}

export interface BackendReply {
  body: unknown;
  headers: Headers;
}

/** A POST if there is a body. Rejects with a BackendError. */
export type CallBackend = (path: string, request?: { body: object; token?: string }) => Promise<BackendReply>;

/** A reply that breaks its schema is the server's fault too. */
export function backendErrorOf(error: unknown): BackendError {
  return error instanceof BackendError ? error : new BackendError(UNREADABLE);
}

export function backendAt(url: string): CallBackend {
  return async (path, request) => {
    const giveUp = new AbortController();
    const timer = setTimeout(() => giveUp.abort(), TIMEOUT_MS);
    const post = request && {
      method: 'POST',
      body: JSON.stringify(request.body),
      headers: {
        'content-type': 'application/json',
        ...(request.token && { authorization: `Bearer ${request.token}` }),
      },
    };
    try {
      const reply = await fetch(url.replace(/\/+$/, '') + path, {
        ...post,
        credentials: 'omit',
        signal: giveUp.signal,
      });
      const body: unknown = await reply.json().catch(() => undefined);
      if (reply.ok) return { body, headers: reply.headers };
      const waitMs = (Number(reply.headers.get('retry-after')) || 0) * 1000;
      throw new BackendError(problemSchema.safeParse(body).data ?? UNREADABLE, waitMs);
    } catch (error) {
      throw error instanceof BackendError ? error : new BackendError(UNREACHABLE);
    } finally {
      clearTimeout(timer);
    }
  };
}
