import { test as baseTest, expect } from '@playwright/test';
import { startBackend } from './backend';

export { expect };

export const test = baseTest.extend({
  backend: [
    async ({}, provide) => {
      const backend = await startBackend();
      await provide(backend);
      await backend.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** Opens the app on `phone`, signed in as `account` if one is given. An uncaught error fails the test. */
  async launchApp({ backend, page }, provide) {
    const uncaughtErrors = [];
    await provide(async (account?, phone = page) => {
      const storage = { 'preview.apiUrl': backend.url };
      if (account) {
        storage['secure.session'] = JSON.stringify({ token: account.token, user: account.user });
        storage['localUserIds'] = JSON.stringify([account.user.id]);
      }
      await phone.addInitScript((entries) => {
        if (window === window.top && localStorage.getItem('preview.apiUrl') === null)
          Object.assign(localStorage, entries);
      }, storage);
      phone.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
      await emulateSafeArea(phone);
      await phone.goto(`http://localhost:${process.env.RUNNING_PREVIEW_PORT}`);
      await expect(
        account ? phone.getByRole('tab', { name: 'Ask' }) : phone.getByRole('button', { name: 'Sign in' }),
      ).toBeVisible();
    });
    expect(uncaughtErrors).toEqual([]);
  },

  /** A page with storage of its own. */
  async secondPhone({ browser }, provide) {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});

async function emulateSafeArea(page) {
  const hasHomeBar = page.viewportSize().height > 800;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: hasHomeBar ? { top: 47, bottom: 34 } : { top: 20 },
  });
}
