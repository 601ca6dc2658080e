import { createSamplePdf } from '@primed/dev/seed/createSamplePdf';
import {
  attachPhotos,
  buildTurnTexts,
  FOOTER,
  getQuestionField,
  openChatFromHistory,
  pushChat,
  selectTeamSource,
  sendQuestion,
  test,
} from '../support/askSteps';
import { expect } from '../support/fixtures';
import { scrollScreen, setAirplaneMode, tapButton } from '../support/gestures';
import { signInThroughPages } from '../support/signInSteps';
import { createTeam } from '../support/teamSteps';

const QUESTION = 'Target ACT on CPB?';
const PROTOCOL_TEXT = 'Give a heparin loading dose of 350 units per kg before cannulation.';

test('acceptance 2: an answer streams, ends with the footer, and its chat appears in History', async ({
  page,
  backend,
  launchApp,
  waitForModelRequest,
}) => {
  await launchApp(await backend.createAccount());

  await sendQuestion(page, QUESTION);
  const reply = await waitForModelRequest();
  reply.sendToken('Keep the ACT');
  await expect(page.getByText('Keep the ACT')).toBeVisible();
  await expect(page.getByText(FOOTER)).toBeHidden();
  reply.sendToken(' above 480 seconds.');
  reply.sendFinish();

  await expect(page.getByText('Keep the ACT above 480 seconds.')).toBeVisible();
  await expect(page.getByText(FOOTER)).toBeVisible();
  await tapButton(page, 'History');
  await expect(page.getByRole('button', { name: QUESTION })).toBeVisible();
});

test('acceptance 3: in airplane mode Ask shows the offline notice and offers the guidelines', async ({
  page,
  backend,
  launchApp,
}) => {
  await launchApp(await backend.createAccount());
  await getQuestionField(page).fill(QUESTION);

  await setAirplaneMode(page, true);

  await expect(page.getByText('Assistant needs a connection.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
  await tapButton(page, 'Browse guidelines');
  await expect(page.getByRole('heading', { name: 'Guidelines', exact: true })).toBeVisible();
});

test('acceptance 7: with microphone permission denied, tapping the mic shows the banner', async ({
  page,
  backend,
  launchApp,
}) => {
  // The browser context denies every permission that playwright.config.ts does not grant.
  await launchApp(await backend.createAccount());

  await tapButton(page, 'Dictate');

  await expect(page.getByText('allow Primed to use the microphone')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

test('acceptance 8: attaching 4 images shows the limit message, and 3 reach the model', async ({
  page,
  backend,
  launchApp,
}) => {
  await launchApp(await backend.createAccount());

  await attachPhotos(page, 4);

  await expect(page.getByText('You can attach up to 3 photos.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remove photo' })).toHaveCount(3);
  await sendQuestion(page, 'Which cannula is this?');
  await expect(page.getByText('I received 3 photos')).toBeVisible();
});

for (const textLocation of ['body', 'PDF']) {
  test(`acceptance 11: a team answer names the protocol whose text is in its ${textLocation}`, async ({
    page,
    backend,
    launchApp,
  }) => {
    const team = await createTeam(backend, 'Lakeside');
    const pdf = await createSamplePdf('Lakeside', [{ heading: 'Loading', paragraphs: [PROTOCOL_TEXT] }]);
    const content =
      textLocation === 'PDF'
        ? { body: '', fileUrl: await team.admin.uploadFile(pdf), fileName: 'protocol.pdf' }
        : { body: PROTOCOL_TEXT };
    await team.createItem({ title: 'Heparin dosing', ...content });
    await launchApp(team.admin);

    await selectTeamSource(page, 'Lakeside');
    await sendQuestion(page, 'What is our heparin loading dose?');

    await expect(page.getByText(/Your team’s Heparin dosing.*350 units per kg/)).toBeVisible();
    await expect(page.getByRole('button', { name: /^Source \d: Heparin dosing/ })).toBeVisible();
  });
}

test('killing the app during a stream leaves the question and the partial answer, with Retry', async ({
  page,
  backend,
  launchApp,
  waitForModelRequest,
}) => {
  await launchApp(await backend.createAccount());
  await sendQuestion(page, QUESTION);
  (await waitForModelRequest()).sendToken('Keep the ACT');
  await expect(page.getByText('Keep the ACT')).toBeVisible();
  // The database runs one task at a time, so History loads only after the partial answer is stored.
  await openChatFromHistory(page, QUESTION);

  await page.reload();

  await expect(page.getByText('This answer is incomplete.')).toBeVisible();
  await expect(page.getByText(QUESTION)).toBeVisible();
  await expect(page.getByText('Keep the ACT')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('the scroll position holds through the completion of a long answer', async ({
  page,
  backend,
  launchApp,
  waitForModelRequest,
}) => {
  const account = await backend.createAccount();
  await pushChat(account, buildTurnTexts(20));
  await launchApp(account);
  await openChatFromHistory(page, 'Question 1?');
  await expect(page.getByText('Question 20?')).toBeInViewport();
  await sendQuestion(page, QUESTION);
  const reply = await waitForModelRequest();
  reply.sendToken(`The conclusion.\n\n${'A paragraph.\n\n'.repeat(30)}`);
  await expect(page.getByText('The conclusion.')).toBeInViewport();
  const earlierQuestion = page.getByText('Question 20?');
  await scrollScreen(page, -600);
  await expect(earlierQuestion).toBeInViewport();
  await earlierQuestion.hover();
  const expectedBox = await earlierQuestion.boundingBox();

  reply.sendToken('Another paragraph.\n\n'.repeat(30));
  reply.sendFinish();

  await expect(page.getByRole('button', { name: 'Send' })).toBeVisible();
  expect(await earlierQuestion.boundingBox()).toEqual(expectedBox);
});

test('the draft survives a 401 when the same user signs in again', async ({ page, backend, launchApp }) => {
  const account = await backend.createAccount();
  await launchApp(account);
  await getQuestionField(page).fill(QUESTION);
  await attachPhotos(page, 1);
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();

  await account.sendRequest('DELETE', '/auth/session');
  await tapButton(page, 'Send');
  await signInThroughPages(page, account.user.email);

  await expect(getQuestionField(page)).toHaveValue(QUESTION);
  await expect(page.getByRole('button', { name: 'Open photo' })).toBeVisible();
});
