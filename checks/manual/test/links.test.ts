import assert from 'node:assert/strict';
import { existsSync, globSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';

const ROOT = join(import.meta.dirname, '../../..');
const read = (page) => readFileSync(join(ROOT, page), 'utf8');
const pages = globSync(['*.md', 'docs/**/*.md'], { cwd: ROOT });

function linksOf(page) {
  return [...read(page).matchAll(/\]\(([^)]+)\)|src="([^"]+)"/g)]
    .map(([, link, picture]) => link ?? picture)
    .filter((target) => !target.startsWith('http'))
    .map((target) => {
      const [path, heading] = target.split('#');
      return { page, file: path ? join(dirname(page), path) : page, heading };
    });
}

function headingsOf(page) {
  return [...read(page).matchAll(/^#+ (.*)/gm)].map(([, words]) =>
    words
      .toLowerCase()
      .replace(/[^\w -]/g, '')
      .replaceAll(' ', '-'),
  );
}

test('every link in the manual leads to a file, and to its heading', () => {
  const broken = pages
    .flatMap(linksOf)
    .filter(({ file, heading }) => !existsSync(join(ROOT, file)) || (heading && !headingsOf(file).includes(heading)));
  assert.deepEqual(broken, []);
});

test('the README lists every page', () => {
  const listed = new Set(['README.md', ...linksOf('README.md').map(({ file }) => file)]);
  assert.deepEqual(
    pages.filter((page) => !listed.has(page)),
    [],
  );
});
