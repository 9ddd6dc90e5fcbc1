const TODAY = '2027-01-10';
const FEED_ORIGIN = 'http://127.0.0.1:8790';

/** Opens `path` of the preview with the dev entry point's `parameters`. */
export async function openPreview(page, path, parameters = {}) {
  const url = new URL(path, 'http://preview');
  for (const [name, value] of Object.entries({ today: TODAY, ...parameters })) {
    url.searchParams.set(name, value);
  }
  await page.goto(url.pathname + url.search);
}

export function getFeedUrl(path) {
  return `${FEED_ORIGIN}${path}${path.includes('?') ? '&' : '?'}today=${TODAY}`;
}

/** A string `name` must match exactly. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getInput(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function pressButton(page, name) {
  await getButton(page, name).last().click();
}

export async function chooseOption(page, name) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function toggleSwitch(page, name) {
  await page.getByRole('switch', { name, exact: true }).click();
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** The preview selects the text of a newly focused input in a timer, which must run between keys. */
export async function typeKeys(page, text) {
  for (const key of text) {
    await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
    await page.keyboard.type(key);
  }
}

/** Types `digits`, such as '14031941', from the Day input of the date field `label`. */
export async function typeDate(page, label, digits) {
  await getInput(page, `${label}, Day`).focus();
  await page.keyboard.press('ControlOrMeta+A');
  await typeKeys(page, digits);
}

export async function previewFeed(page, path) {
  await getInput(page, 'Calendar address').fill(getFeedUrl(path));
  await pressButton(page, 'Find events');
}

/** Drags across `locator` with touch events, because the swipe responders ignore a mouse. */
export async function swipeLeft(page, locator) {
  const STEP_COUNT = 10;
  const STEP_DISTANCE = 14;
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const getPoint = (step) => ({
    x: box.x + box.width * 0.7 - step * STEP_DISTANCE,
    y: box.y + box.height / 2,
  });

  await sendTouch('touchStart', [getPoint(0)]);
  for (let step = 1; step <= STEP_COUNT; step += 1) await sendTouch('touchMove', [getPoint(step)]);
  await sendTouch('touchEnd', []);
}
