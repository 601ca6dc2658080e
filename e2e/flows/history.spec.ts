import { buildTurnTexts, pushChat } from '../support/askSteps';
import { expect, test } from '../support/fixtures';
import { tapButton } from '../support/gestures';

test('acceptance 6: searching a word from one chat’s messages returns that chat only, and opens at the match', async ({
  page,
  backend,
  launchApp,
}) => {
  const account = await backend.createAccount();
  await pushChat(account, ['Target ACT on CPB?', 'Above 480 seconds.']);
  await pushChat(account, buildTurnTexts(30).with(21, 'Reverse with protamine.'));
  await launchApp(account);
  await tapButton(page, 'History');
  const otherChat = page.getByRole('button', { name: 'Target ACT on CPB?' });
  await expect(otherChat).toBeVisible();

  await page.getByRole('searchbox').fill('protamine');

  await expect(otherChat).toBeHidden();
  await expect(page.getByRole('heading', { name: '1 chat' })).toBeVisible();
  await tapButton(page, /^Question 1\?.*Reverse with protamine/);
  await expect(page.getByText('Question 11?')).toBeInViewport();
});
