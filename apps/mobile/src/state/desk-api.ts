import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { Desk } from '../trading/desk.ts';
import { type Fault, faultOf } from './fault.ts';

export interface ThunkExtra {
  desk(): Desk | undefined;
}

/** Cached reads through the desk. Features inject their own endpoints; a new desk empties the cache. */
export const deskApi = createApi({
  reducerPath: 'deskApi',
  baseQuery: fakeBaseQuery<Fault>(),
  keepUnusedDataFor: 900,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** Makes an endpoint's `queryFn` from a read of the desk. */
export function fromDesk<Arg, Data>(
  read: (desk: Desk, arg: Arg) => Promise<Data>,
): (arg: Arg, api: { extra: unknown }) => Promise<{ data: Data } | { error: Fault }> {
  return async (arg, { extra }) => {
    try {
      const desk = (extra as ThunkExtra).desk();
      if (!desk) throw new Error('Sign in first.');
      return { data: await read(desk, arg) };
    } catch (error) {
      return { error: faultOf(error) };
    }
  };
}
