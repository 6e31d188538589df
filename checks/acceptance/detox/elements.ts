import assert from 'node:assert/strict';
import { describeTarget, type Target } from '../driver.ts';
import { eventually } from '../steps.ts';

export interface Found {
  element: Detox.DetoxAny;
  attributes: Detox.SharedAttributes;
}

/** Detox matches a pattern against the whole value, and the scenarios mean any part of it. */
function anywhere(part: string | RegExp): RegExp {
  const { source, flags } = typeof part === 'string' ? new RegExp(part.replace(/[^\w\s]/g, '\\$&'), 'i') : part;
  return new RegExp(`[\\s\\S]*(?:${source})[\\s\\S]*`, flags);
}

function matcherOf(target: Target): Detox.Matchers {
  const full = describeTarget(target);
  const own =
    'id' in full ? by.id(typeof full.id === 'string' ? full.id : anywhere(full.id)) : by.text(anywhere(full.text));
  return full.within ? own.withAncestor(matcherOf(full.within)) : own;
}

async function findMounted(target: Target): Promise<Found[]> {
  const matcher = matcherOf(target);
  // Detox throws when nothing matches, and wraps the attributes in `elements` when several do.
  const read: unknown = await element(matcher)
    .getAttributes()
    .catch((error: Error) =>
      /No (elements|views).* found/i.test(error.message) ? { elements: [] } : Promise.reject(error),
    );
  const { elements = [read as Detox.SharedAttributes] } = read as { elements?: Detox.SharedAttributes[] };
  return elements.map((attributes, index) => ({ attributes, element: element(matcher).atIndex(index) }));
}

export async function findAll(target: Target): Promise<Found[]> {
  const shown = (await findMounted(target)).filter(({ attributes }) => attributes.visible);
  const { index } = describeTarget(target);
  return index === undefined ? shown : shown.slice(index, index + 1 || undefined);
}

const SCROLL_STEP = 200;

/** Detox acts only on what is in view, so a form or a sheet is searched from its top. */
export async function scrollTo(target: Target): Promise<void> {
  await eventually(async () => assert.notEqual((await findMounted(target)).length, 0));
  const inView = async (): Promise<boolean> => (await findAll(target)).length > 0;
  if (await inView()) return;
  const scroller = (await findAll(/^(scroller|sign-in)$/)).at(-1)?.element;
  if (!scroller) return;
  await scroller.scrollTo('top');
  // Detox throws at the end of the content.
  while (!(await inView())) await scroller.scroll(SCROLL_STEP, 'down', 0.5, 0.5);
}

/** Waits until the target is on screen once, and passes the check. */
export function findOne(target: Target, check: (found: Found) => unknown = () => undefined): Promise<Found> {
  return eventually(async () => {
    const all = await findAll(target);
    assert.equal(all.length, 1, `Expected one of ${String(matcherName(target))}.`);
    await check(all[0] as Found);
    return all[0] as Found;
  });
}

function matcherName(target: Target): string | RegExp {
  const full = describeTarget(target);
  return 'id' in full ? full.id : full.text;
}

/** A native view has no text but its own, so a container's is gathered from the texts inside it. */
export async function textOf({ attributes }: Found): Promise<string> {
  if (attributes.text) return attributes.text;
  const inside = await findAll({ text: /./, within: attributes.identifier });
  return inside.map((each) => each.attributes.text).join('');
}
