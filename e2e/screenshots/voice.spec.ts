import { getQuestionField, sendQuestion } from '../support/askSteps';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { tapButton } from '../support/gestures';

function setRecognitionSupport(page, support) {
  return page.evaluate((value) => localStorage.setItem('preview.recognitionSupport', value), support);
}

test('read-aloud and dictation', async ({ page, context, backend, launchApp }) => {
  await context.grantPermissions(['microphone']);
  await launchApp(await backend.createAccount());
  await sendQuestion(page, 'Target ACT on CPB?');
  await tapButton(page, 'Read aloud');
  await captureScreen(page, 'voice-reading');
  await tapButton(page, 'Dictate');
  await expect(getQuestionField(page)).toHaveValue(/hypothermia/);
  await captureScreen(page, 'voice-listening');
});

test('dictation without on-device recognition', async ({ page, backend, launchApp }) => {
  await launchApp(await backend.createAccount());
  await setRecognitionSupport(page, 'unavailable');
  await tapButton(page, 'Dictate');
  await captureScreen(page, 'voice-unavailable');
  await setRecognitionSupport(page, 'language_missing');
  await tapButton(page, 'Dictate');
  await captureScreen(page, 'voice-language-missing');
  await tapButton(page, 'Download');
  await captureScreen(page, 'voice-language-installed');
});
