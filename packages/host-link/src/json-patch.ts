/** The part of JSON Patch (RFC 6902) that the link uses. */
export type Operation = { op: 'add' | 'replace'; path: string; value: unknown } | { op: 'remove'; path: string };

type Container = Record<string, unknown>;

const isRecord = (value: unknown): value is Container =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/**
 * The operations that turn one immutable value into another. A part that has kept its identity is not looked into,
 * which a general library cannot assume, so the work follows the size of the change and not of the state.
 */
export function diff(before: unknown, after: unknown, path = '', patch: Operation[] = []): Operation[] {
  if (before === after) return patch;
  if (Array.isArray(before) && Array.isArray(after)) diffLists(before, after, path, patch);
  else if (isRecord(before) && isRecord(after)) {
    for (const key of Object.keys({ ...before, ...after })) {
      if (before[key] === after[key]) continue;
      const inner = `${path}/${key.replaceAll('~', '~0').replaceAll('/', '~1')}`;
      if (after[key] === undefined) patch.push({ op: 'remove', path: inner });
      else if (before[key] === undefined) patch.push({ op: 'add', path: inner, value: after[key] });
      else diff(before[key], after[key], inner, patch);
    }
  } else patch.push({ op: 'replace', path, value: after });
  return patch;
}

/** Items are followed by identity, so one that is put in or taken out does not resend those after it. */
function diffLists(before: unknown[], after: unknown[], path: string, patch: Operation[]): void {
  const [had, has] = [new Set(before), new Set(after)];
  for (let i = 0, j = 0; i < before.length || j < after.length; ) {
    const left = i < before.length && (j === after.length || !has.has(before[i]));
    const came = j < after.length && (i === before.length || !had.has(after[j]));
    if (left && !came) {
      patch.push({ op: 'remove', path: `${path}/${j}` });
      i++;
    } else if (came && !left) patch.push({ op: 'add', path: `${path}/${j}`, value: after[j++] });
    else if (before[i++] === after[j++]) continue;
    else diff(before[i - 1], after[j - 1], `${path}/${j - 1}`, patch);
  }
}

/** A new value, in which each part that the patch did not reach keeps its identity. */
export function applyPatch<T>(value: T, patch: readonly Operation[]): T {
  const root: Container = { '': value };
  const copies = new Set<unknown>();
  for (const operation of patch) {
    const keys = operation.path.split('/').map((key) => key.replaceAll('~1', '/').replaceAll('~0', '~'));
    const last = keys.pop() as string;
    let parent = root;
    for (const key of keys) {
      const part = parent[key];
      if (!copies.has(part)) copies.add((parent[key] = Array.isArray(part) ? part.slice() : { ...(part as object) }));
      parent = parent[key] as Container;
    }
    if (Array.isArray(parent)) {
      const values = operation.op === 'remove' ? [] : [operation.value];
      parent.splice(Number(last), operation.op === 'add' ? 0 : 1, ...values);
    } else if (operation.op === 'remove') delete parent[last];
    else parent[last] = operation.value;
  }
  return root[''] as T;
}
