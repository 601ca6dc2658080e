import { expect, test } from '../support/fixtures';
import { tapButton } from '../support/gestures';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('dragging a sheet downward closes it', async ({ page, backend, launchApp }) => {
  await launchApp(await backend.createAccount());
  await tapButton(page, 'Attach photos');
  const { width, height } = page.viewportSize();

  await page.getByRole('dialog').getByRole('heading').hover();
  await page.mouse.down();
  await page.mouse.move(width / 2, height - 10, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
});
