import type { Locator } from '@playwright/test';

/** The texts within every match that run onto a second line, or are wider than their box. */
export function cutTexts(locator: Locator): Promise<(string | null)[]> {
  return locator.evaluateAll((matches) =>
    matches
      .flatMap((match) => [match, ...match.querySelectorAll('*')])
      .filter((node) => {
        if (node.childElementCount > 0) return false;
        const range = document.createRange();
        range.selectNodeContents(node);
        const lines = new Set([...range.getClientRects()].map(({ top }) => top));
        return lines.size > 1 || node.scrollWidth > node.clientWidth;
      })
      .map((node) => node.textContent),
  );
}
