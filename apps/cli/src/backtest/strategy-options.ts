import { readFile, stat } from 'node:fs/promises';
import { POUNDS, type Sweep, sweptStrategies } from '@greenbook/backtest';
import {
  findTemplate,
  type Path,
  parametersOf,
  readStrategy,
  type Strategy,
  TEMPLATES,
  type Template,
  withParameter,
} from '@greenbook/strategy';

/** Far beyond the limit on a strategy, so that a recording given by mistake is not read into memory. */
const MOST_BYTES = 1_000_000;

type Named = Pick<Template, 'strategy' | 'parameters'>;

async function load(nameOrPath: string): Promise<Named> {
  const facts = await stat(nameOrPath).catch(() => undefined);
  if (facts?.isFile()) {
    if (facts.size > MOST_BYTES) throw new Error(`${nameOrPath} is too large for a strategy. Name the strategy first.`);
    return { strategy: readStrategy(await readFile(nameOrPath, 'utf8'), nameOrPath), parameters: {} };
  }
  const template = findTemplate(nameOrPath);
  if (template) return template;
  const names = TEMPLATES.map(({ id }) => id).join(', ');
  throw new Error(`There is no strategy file or template ${nameOrPath}. The templates are: ${names}.`);
}

/** Reads NAME=1,2,3. */
function assignment(text: string, { strategy, parameters }: Named): Sweep & { path: Path } {
  const [parameter = '', list = ''] = text.split(/=(.*)/s).map((part) => part.trim());
  const fields = parametersOf(strategy, POUNDS);
  const path = Object.hasOwn(parameters, parameter)
    ? parameters[parameter]
    : fields.find(({ name }) => name === parameter)?.path;
  if (!path) {
    const known = [
      ...Object.keys(parameters),
      ...fields.map(({ name, label, value }) => `${name}  (${label}, now ${value})`),
    ];
    throw new Error(`The strategy has no number named "${parameter}". It has:\n  ${known.join('\n  ')}`);
  }
  const values = list.split(',').map((value) => value.trim());
  if (!values.every((value) => /^[-+]?(\d+\.?\d*|\.\d+)$/.test(value))) {
    throw new Error(`"${text}" needs numbers after the =, such as ${parameter}=2.5, with commas between them.`);
  }
  return { parameter, path, values: values.map(Number) };
}

/** The strategies to run: one, or one for each value of the sweep. */
export async function chooseStrategies(
  nameOrPath: string,
  options: { set?: string[]; sweep?: string },
): Promise<{ strategies: Strategy[]; sweep?: Sweep }> {
  const named = await load(nameOrPath);
  let { strategy } = named;
  for (const text of options.set ?? []) {
    const { path, values } = assignment(text, named);
    if (values.length > 1) throw new Error(`--set takes one number, with a point for decimals: "${text}" has more.`);
    strategy = withParameter(strategy, path, values[0] as number);
  }
  if (options.sweep === undefined) return { strategies: [strategy] };
  const { path, ...sweep } = assignment(options.sweep, named);
  return { strategies: sweptStrategies(strategy, path, sweep.values), sweep };
}
