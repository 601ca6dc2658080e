import { randomUUID } from 'node:crypto';
import { TEST_LOGINS } from '@primed/dev/testLogins';
import {
  attachPhotos,
  FOOTER,
  getQuestionField,
  openChatFromHistory,
  pushChat,
  selectTeamSource,
  sendQuestion,
  test,
} from '../support/askSteps';
import { captureScreen } from '../support/captureScreen';
import { answerDialog, chooseFromSheet, setAirplaneMode, setDiskFull, tapButton } from '../support/gestures';
import { openTeam } from '../support/teamSteps';

test('answers', async ({ page, backend, launchApp }) => {
  await launchApp(await backend.createAccount(TEST_LOGINS.member.email));
  await captureScreen(page, 'ask-empty');
  await selectTeamSource(page, 'Riverside Heart');
  await tapButton(page, 'Target ACT on CPB');
  await page.getByText(FOOTER).waitFor();
  await captureScreen(page, 'ask-answer');
  await sendQuestion(page, 'What are the rewarming limits on bypass?');
  await page.getByText(FOOTER).nth(1).waitFor();
  await captureScreen(page, 'ask-follow-up');
  await page.getByText('Target ACT on CPB?').scrollIntoViewIfNeeded();
  await page.getByRole('button', { name: 'Go to the latest answer' }).waitFor();
  await captureScreen(page, 'ask-scrolled-back');
  await tapButton(page, /^Answer from/);
  await captureScreen(page, 'ask-source-selector');
});

test('chat about a protocol', async ({ page, backend, launchApp }) => {
  await launchApp(await backend.createAccount(TEST_LOGINS.member.email));
  await openTeam(page, 'Riverside Heart');
  await tapButton(page, /Protamine reversal/);
  await tapButton(page, 'Ask about this protocol');
  await captureScreen(page, 'ask-item-empty');
  await tapButton(page, 'Key points');
  await page.getByText(FOOTER).waitFor();
  await captureScreen(page, 'ask-item-answer');
});

test('composer', async ({ page, backend, launchApp }) => {
  await launchApp(await backend.createAccount());
  await tapButton(page, /^Answer from/);
  await captureScreen(page, 'ask-source-without-team');
  await chooseFromSheet(page, 'General');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'ask-offline');
  await setAirplaneMode(page, false);
  await sendQuestion(page, 'Heparin resistance in 12345678');
  await captureScreen(page, 'ask-record-number');
  await answerDialog(page, 'Edit question');
  await attachPhotos(page, 3);
  await page.getByRole('button', { name: 'Remove photo' }).nth(2).waitFor();
  await getQuestionField(page).fill('Is this cannula suited to femoral venous drainage? '.repeat(75));
  await captureScreen(page, 'ask-long-draft');
  await setDiskFull(page, true);
  await tapButton(page, 'Send');
  await page.getByText('Not sent.').waitFor();
  await captureScreen(page, 'ask-not-sent');
  await setDiskFull(page, false);
  await tapButton(page, 'Retry');
  await page.getByText(FOOTER).waitFor();
  await captureScreen(page, 'ask-long-question');
});

test('dictation', async ({ page, backend, launchApp }) => {
  await launchApp(await backend.createAccount());
  await tapButton(page, 'Dictate');
  await captureScreen(page, 'ask-microphone-denied');
  await page.context().grantPermissions(['microphone']);
  await tapButton(page, 'Dictate');
  await page.getByText('hypothermia').first().waitFor();
  await captureScreen(page, 'ask-dictating');
});

test('incomplete answers', async ({ page, backend, launchApp, waitForModelRequest }) => {
  await launchApp(await backend.createAccount());
  await sendQuestion(page, 'Alpha-stat or pH-stat for adult circulatory arrest?');
  const reply = await waitForModelRequest();
  await captureScreen(page, 'ask-waiting');
  reply.sendHttpError(429);
  await page.getByText('Busy, try again shortly.').waitFor();
  await captureScreen(page, 'ask-busy');
  await tapButton(page, 'Retry');
  (await waitForModelRequest()).sendToken('**Alpha-stat is usual in adults.** It preserves cerebral');
  await page.getByText('It preserves').waitFor();
  await captureScreen(page, 'ask-streaming');
  await tapButton(page, 'Stop');
  await captureScreen(page, 'ask-stopped');
});

test('chat of a former team', async ({ page, backend, launchApp }) => {
  const account = await backend.createAccount();
  await pushChat(account, ['How often is the ACT repeated?', 'Every **30 minutes** on bypass.'], {
    source: 'team',
    teamId: randomUUID(),
  });
  await launchApp(account);
  await openChatFromHistory(page, 'How often');
  await captureScreen(page, 'ask-former-team');
});
