import { buildWeb } from '@greenbook/cli';

/** Builds once for all workers. `GREENBOOK_WEB_BUILD` names a build to use as it is. */
export default async function buildApp(): Promise<string> {
  process.env.GREENBOOK_WEB_BUILD ??= await buildWeb();
  return process.env.GREENBOOK_WEB_BUILD;
}
