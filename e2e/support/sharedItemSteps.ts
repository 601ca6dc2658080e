import { chooseFromSheet, openTab, setAirplaneMode, tapButton } from './gestures';

export async function openItem(page, tabName, title) {
  await openTab(page, new RegExp(`^${tabName}`));
  await page.getByRole('button', { name: title }).click();
  await page.getByRole('heading', { name: title }).waitFor();
}

export async function chooseFromItemMenu(page, label) {
  await tapButton(page, 'More actions');
  await chooseFromSheet(page, label);
}

export function getField(page, label) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export async function checkSteps(page, stepTexts) {
  for (const name of stepTexts) {
    await page.getByRole('checkbox', { name }).click();
    await page.getByRole('checkbox', { name, checked: true }).waitFor();
  }
}

/** Runs `action` in airplane mode. The reconnect that follows starts a sync. */
export async function runOffline(page, action) {
  await setAirplaneMode(page, true);
  await action();
  await setAirplaneMode(page, false);
}
