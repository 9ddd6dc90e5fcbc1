import { expect, test } from '@playwright/test';
import { getInput, getVisibleText, openPreview, pressButton, typeDate } from '../support/preview';

async function saveBirthday(page) {
  await openPreview(page, '/', { today: '2026-05-10' });
  await pressButton(page, 'Set your birthday');
  await typeDate(page, 'Birth date', '10051990');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Sunlap' })).toBeVisible();
}

test('shows the exact age on a birthday', async ({ page }) => {
  await saveBirthday(page);

  await expect(page.getByLabel('36 years 0 months 0 days')).toBeVisible();
  await expect(getVisibleText(page, 'Today')).toBeVisible();
});

test('keeps a saved birthday after a reload', async ({ page }) => {
  await saveBirthday(page);

  await openPreview(page, '/', { today: '2026-05-11' });

  await expect(page.getByLabel('36 years 0 months 1 day')).toBeVisible();
});

test('advances through the date inputs as they fill', async ({ page }) => {
  await openPreview(page, '/my-birthday', { seed: 'empty' });

  await typeDate(page, 'Birth date', '2/61948');

  await expect(getInput(page, 'Birth date, Year')).toHaveValue('1948');
  await expect(getVisibleText(page, 'Wednesday 2 June 1948')).toBeVisible();
});
