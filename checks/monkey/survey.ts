import type { Page } from '@playwright/test';

/** A control that a finger could land on. */
export interface Seen {
  id: string;
  /** Its label, or else its text. */
  says: string;
  x: number;
  y: number;
}

export interface Survey {
  controls: Seen[];
  /** The text of the slip's stake, if a slip is open. */
  slipStake: string | undefined;
  /** Undefined while it is not on screen. */
  settings: Record<'stake' | 'oneClick' | 'tactic' | 'mode', string | undefined>;
}

/** What a trader sees, once the page has drawn it. `across` and `down`, from 0 to 1, say where in each control to aim. */
export function survey(page: Page, across: number, down: number): Promise<Survey> {
  return page.evaluate(
    async ([across, down]) => {
      await new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn)));
      const all = (selector: string) =>
        [...document.querySelectorAll<HTMLElement>(selector)].filter((node) =>
          node.checkVisibility({ visibilityProperty: true }),
        );
      const roles = ['button', 'tab', 'radio', 'checkbox', 'switch'].map((role) => `[role="${role}"]`);
      const scope = all('[aria-modal="true"]').length > 0 ? '[aria-modal="true"] ' : '';
      const controls = all(roles.map((role) => scope + role).join()).flatMap((node) => {
        const box = node.getBoundingClientRect();
        const [x, y] = [box.left + box.width * across, box.top + box.height * down];
        if (!node.contains(document.elementFromPoint(x, y))) return [];
        return { id: node.dataset.testid ?? '', says: node.ariaLabel ?? node.textContent, x, y };
      });
      const chosen = (prefix: string) => all(`[data-testid^="${prefix}"][aria-checked="true"]`)[0]?.dataset.testid;
      return {
        controls,
        slipStake: all('[data-testid="slip-size"]')[0]?.textContent,
        settings: {
          stake: chosen('stake-'),
          oneClick: all('[data-testid="ladder-one-click"]')[0]?.ariaChecked ?? undefined,
          tactic: chosen('tactic-'),
          mode: all('[data-testid="live-banner"], [data-testid="practice-banner"]')[0]?.dataset.testid,
        },
      };
    },
    [across, down] as const,
  );
}
