import { expect, test } from '@playwright/test';
import {
  getButton,
  getInput,
  getVisibleText,
  openPreview,
  pressButton,
  swipeLeft,
  typeKeys,
} from '../support/preview';

/** Fills the editor from its focused Name input, with the keyboard alone. */
async function typeMember(page, name, dateDigits) {
  await expect(getInput(page, 'Name')).toBeFocused();
  await page.keyboard.type(name);
  await page.keyboard.press('Enter');
  await typeKeys(page, dateDigits);
}

test('adds a 1953 birthday with two taps and typing', async ({ page }) => {
  await openPreview(page, '/family', { seed: 'sample' });

  await pressButton(page, 'Add a family member');
  await typeMember(page, 'Ivy', '12011953');
  await pressButton(page, 'Save');

  await expect(getButton(page, 'Ivy, Age 73, Turns 74 on Tue 12 Jan, in 2 days')).toBeVisible();
});

test('adds 40 relatives with one tap each', async ({ page }) => {
  await openPreview(page, '/family', { seed: 'empty' });
  await pressButton(page, 'Add a family member');

  for (let index = 0; index < 40; index += 1) {
    await typeMember(page, `Relative ${index}`, `1503${1950 + index}`);
    await pressButton(page, 'Save and add another');
    await expect(getVisibleText(page, `Saved Relative ${index}. Who is next?`)).toBeVisible();
  }
  await pressButton(page, 'Close');

  await expect(getVisibleText(page, '40 people')).toBeVisible();
});

test('shows an edit in the list', async ({ page }) => {
  await openPreview(page, '/family', { seed: 'sample' });

  await pressButton(page, /^Theo, /);
  await pressButton(page, 'Edit');
  await getInput(page, 'Name').fill('Theodore');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');

  await expect(getButton(page, /^Theodore, Brother/)).toBeVisible();
});

test('searches without regard to accents', async ({ page }) => {
  await openPreview(page, '/family', { seed: 'sample' });

  await pressButton(page, 'Search family');
  await page.keyboard.type('zoe');

  await expect(getButton(page, /, in \d+ days$/)).toHaveText([/Zoë/]);
});

test('deletes a member with a swipe, after asking', async ({ page }) => {
  await openPreview(page, '/family', { seed: 'sample' });

  await swipeLeft(page, getButton(page, /^Theo, /));
  await page.getByTestId('delete-Theo').click();
  await pressButton(page, 'Delete');

  await expect(getVisibleText(page, '8 people')).toBeVisible();
  await expect(getButton(page, /^Theo, /)).toHaveCount(0);
});

test('closes a swiped row on a tap, without opening the member', async ({ page }) => {
  await openPreview(page, '/family', { seed: 'sample' });
  const row = getButton(page, /^Theo, /);
  const getRowPosition = async () => (await row.boundingBox()).x;
  const closedPosition = await getRowPosition();
  await swipeLeft(page, row);

  await row.click();

  await expect.poll(getRowPosition).toBeCloseTo(closedPosition, 0);
  await expect(getButton(page, 'Edit')).toHaveCount(0);
});

test('scrolls the last row clear of the add button', async ({ page }) => {
  await openPreview(page, '/family', { seed: 'sample' });
  await getButton(page, /^Amara, /).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    const row = await getButton(page, /^Rafe, /).boundingBox({ timeout: 1000 });
    const addButton = await getButton(page, 'Add a family member').boundingBox();
    expect(row.y + row.height).toBeLessThan(addButton.y);
  }).toPass();
});
