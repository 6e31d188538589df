import type { Page } from '@playwright/test';
import axe from 'axe-core';

function runAxe(page: Page, runOnly?: string[]): Promise<string[]> {
  return page.evaluate(async (rules) => {
    const { violations } = await (window as unknown as { axe: typeof axe }).axe.run({
      ...(rules && { runOnly: rules }),
      resultTypes: ['violations'],
      selectors: false,
      preload: false,
      iframes: false,
    });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ help, nodes }) => nodes.map(({ html, failureSummary }) => `${help}: ${html}\n${failureSummary}`));
  }, runOnly);
}

async function showTheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction((scheme) => document.documentElement.style.colorScheme === scheme, colorScheme);
}

/** Each serious or critical fault on the page, with its element. Only contrast can differ in the other theme. */
export async function seriousFaults(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const dark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const faults = await runAxe(page);
  await showTheme(page, dark ? 'light' : 'dark');
  faults.push(...(await runAxe(page, ['color-contrast'])));
  await showTheme(page, dark ? 'dark' : 'light');
  return faults;
}
