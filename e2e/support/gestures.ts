/** Taps the button whose whole accessible name is `name`, or matches it if it is a regular expression. */
export function tapButton(scope, name) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function answerDialog(page, buttonName) {
  return tapButton(page.getByRole('alertdialog'), buttonName);
}

/** Taps the row `label` of the open sheet and waits until that sheet has closed. */
export async function chooseFromSheet(page, label) {
  const row = page.getByRole('dialog').last().getByText(label, { exact: true }).last();
  const element = await row.elementHandle();
  await row.click();
  await element.waitForElementState('hidden');
}

export function pressAndHold(locator) {
  return locator.click({ delay: 700 });
}

export async function swipeLeft(locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  const { mouse } = locator.page();
  await mouse.move(x + width * 0.75, y + height / 2);
  await mouse.down();
  await mouse.move(x + 20, y + height / 2, { steps: 8 });
  await mouse.up();
}

/** Scrolls by `deltaY` pixels. `locator.hover()` is avoided because its retries also change the scroll offset. */
export async function scrollScreen(page, deltaY) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, deltaY);
}

export async function setAirplaneMode(page, isOn) {
  await page.context().setOffline(isOn);
  // NetInfo listens to this event, which Chromium's offline emulation does not always send.
  await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
}

/** Makes every SQLite write of the preview fail. */
export function setDiskFull(page, isFull) {
  return page.evaluate((value) => localStorage.setItem('preview.isDiskFull', value), isFull ? 'true' : '');
}
