import { type Node, parse, tokenize, type ValueNode } from '@humanwhocodes/momoa';
import { checkStrategy, fieldName, MAX_NESTING, TOO_DEEP, TOO_LONG } from './check.ts';
import type { Path } from './conditions.ts';
import { STRATEGY_LIMITS } from './limits.ts';
import type { Strategy } from './strategy.ts';

/** The message names the file, the line, the field and the cause. */
export class StrategyFileError extends Error {
  constructor(file: string, cause: string, line?: number, path: Path = []) {
    const place = [file, line && `line ${line}`, fieldName(path)].filter(Boolean).join(', ');
    // A field's name is the file's own text, and may be bound for a terminal.
    super(`${place}: ${cause}`.replace(/\p{Cc}/gu, ' '));
    this.name = 'StrategyFileError';
  }
}

const SYNTAX = { mode: 'jsonc', allowTrailingCommas: true } as const;

function syntaxTree(text: string, file: string): ValueNode {
  try {
    let depth = 0;
    for (const { type, loc } of tokenize(text, SYNTAX)) {
      if (type === 'RBrace' || type === 'RBracket') depth--;
      if (type === 'LBrace' || type === 'LBracket') depth++;
      if (depth > MAX_NESTING) throw new StrategyFileError(file, TOO_DEEP, loc.start.line);
    }
    return parse(text, SYNTAX).body;
  } catch (error) {
    if (error instanceof StrategyFileError) throw error;
    const { message, line } = error as Error & { line?: number };
    const cause = message.replace(/ \(\d+:\d+\)$/, '');
    throw new StrategyFileError(file, `This is not valid JSON. ${cause} Check the commas, quotes and brackets.`, line);
  }
}

/** The node's value. `lines` gains the line of every field. */
function valueOf(node: ValueNode, path: Path, lines: Map<string, number>, file: string): unknown {
  const inner = (key: string | number, at: Node, value: ValueNode): unknown => {
    const field = [...path, key];
    const { line } = at.loc.start;
    if (lines.has(fieldName(field))) throw new StrategyFileError(file, 'It is given twice.', line, field);
    lines.set(fieldName(field), line);
    return valueOf(value, field, lines, file);
  };
  if (node.type === 'Array') return node.elements.map((element, index) => inner(index, element, element.value));
  if (node.type !== 'Object') return 'value' in node ? node.value : null;
  return Object.fromEntries(
    node.members.map(({ name, value }) => {
      const key = name.type === 'String' ? name.value : name.name;
      return [key, inner(key, name, value)];
    }),
  );
}

/** Reads JSON as people save it: with a byte order mark, any line ends, comments and trailing commas. */
export function readStrategy(saved: string, file: string): Strategy {
  if (saved.length > 2 * STRATEGY_LIMITS.characters) throw new StrategyFileError(file, TOO_LONG);
  if (saved.includes('\0')) throw new StrategyFileError(file, 'This is not UTF-8 text. Save it as UTF-8.');
  const text = saved.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
  if (text.trim() === '') throw new StrategyFileError(file, 'The file is empty.');
  const tree = syntaxTree(text, file);
  const lines = new Map([['', tree.loc.start.line]]);
  const checked = checkStrategy(valueOf(tree, [], lines, file));
  if (checked.ok) return checked.strategy;
  const [{ path, cause }] = checked.problems;
  // A missing field is placed at what should hold it.
  const known = path.map((_, index) => fieldName(path.slice(0, index + 1))).findLast((field) => lines.has(field));
  throw new StrategyFileError(file, cause, lines.get(known ?? ''), path);
}
