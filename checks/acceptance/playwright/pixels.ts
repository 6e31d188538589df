import type { Locator } from '@playwright/test';

/** The pixels of an element that are this `#rrggbb`, give or take the rounding of a blend. */
export async function countColor(element: Locator, color: string): Promise<number> {
  const page = element.page();
  const box = await element.boundingBox();
  if (!box) throw new Error('The element is not on screen.');
  // The whole page, since a picture of one element is composed afresh and may differ from what is shown.
  const png = await page.screenshot();
  return page.evaluate(
    async ({ base64, rgb, box }) => {
      const image = await createImageBitmap(new Blob([Uint8Array.from(atob(base64), (char) => char.charCodeAt(0))]));
      const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
      if (!context) throw new Error('The browser has no 2D canvas.');
      context.drawImage(image, 0, 0);
      const { data } = context.getImageData(box.x, box.y, box.width, box.height);
      let count = 0;
      for (let at = 0; at < data.length; at += 4) {
        if (rgb.every((value, channel) => Math.abs((data[at + channel] ?? 0) - value) <= 1)) count++;
      }
      return count;
    },
    { box, base64: png.toString('base64'), rgb: [...Buffer.from(color.slice(1), 'hex')] },
  );
}
