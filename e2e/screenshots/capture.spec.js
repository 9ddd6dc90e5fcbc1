import { expect, test } from '@playwright/test';
import { openPreview } from '../support/preview';
import { SCENES } from './scenes';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const TALL_HEIGHT_FACTOR = 1.6;
// Longer than the fade of an overlay and the delay of the loading spinner.
const SETTLE_DELAY_MS = 700;
const VARIANTS = [
  { colorScheme: 'light', width: 390, height: 844 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'light', width: 320, height: 700 },
  { colorScheme: 'dark', width: 430, height: 932 },
];

for (const { colorScheme, width, height } of VARIANTS) {
  const variantName = `${colorScheme}-${width}`;

  for (const [sceneName, { path, parameters, prepare, isTall }] of Object.entries(SCENES)) {
    test(`${variantName} ${sceneName}`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize({
        width,
        height: Math.round(height * (isTall ? TALL_HEIGHT_FACTOR : 1)),
      });
      const session = await page.context().newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

      await openPreview(page, path, { seed: 'sample', ...parameters });
      await expect(page.getByRole('heading').first()).toBeVisible();
      await prepare?.(page);
      await page.waitForTimeout(SETTLE_DELAY_MS);

      await page.screenshot({ path: `screenshots/${variantName}/${sceneName}.png` });
    });
  }
}
