// When another project installs this one from git, npm runs `prepare` but not `prepack`, so the package is built from
// here. A plain install in the checkout builds nothing.
import { execFileSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const { npm_config_local_prefix: installingProject = '.', npm_execpath: npm } = process.env;

if (realpathSync(installingProject) !== realpathSync('.')) {
  execFileSync(process.execPath, [npm, 'run', 'prepack'], { stdio: 'inherit' });
}
