// Dies just after making the file by which PGlite takes a folder for a finished database.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { openEmbedded } from '../src/database/open-database.ts';

const { writeFileSync } = fs;
fs.writeFileSync = (path, ...rest) => {
  writeFileSync(path, ...rest);
  if (/database[^/]*\/+PG_VERSION$/.test(path)) process.kill(process.pid, 'SIGKILL');
};
syncBuiltinESMExports();

const { db, close } = await openEmbedded(process.argv[2]);
await db.introspection.getTables();
await close();
