import type { Path } from './conditions.ts';

type Container = Record<string | number, unknown>;

export function valueAt(root: unknown, path: Path): unknown {
  return path.reduce((inner, key) => (inner as Container | undefined)?.[key], root);
}

/** A copy with one value changed. Undefined takes an entry out of its list. */
export function withValue<Root>(root: Root, [key, ...rest]: Path, value: unknown): Root {
  if (key === undefined) return value as Root;
  const inner = withValue((root as Container)[key], rest, value);
  if (!Array.isArray(root)) return { ...root, [key]: inner };
  const index = key as number;
  const list: unknown[] = root;
  return [...list.slice(0, index), ...(inner === undefined ? [] : [inner]), ...list.slice(index + 1)] as Root;
}
