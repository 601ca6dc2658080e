import { findGuideline } from '@primed/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { openTestPhone } from '../../testing/testPhone';
import { GuidelineScreen } from './GuidelineScreen';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => {}) }));

const GUIDELINE = findGuideline('eacts-sts-aorta-2024');

async function renderGuideline(guidelineId) {
  const { renderScreen } = await openTestPhone();
  await renderScreen(GuidelineScreen, { guidelineId });
}

describe('GuidelineScreen', () => {
  it('says that the key points are AI-written and unreviewed', async () => {
    await renderGuideline(GUIDELINE.id);

    expect(screen.getByText(/AI-written, partial and not reviewed by a clinician/)).toBeOnTheScreen();
  });

  it('opens the original in the browser', async () => {
    await renderGuideline(GUIDELINE.id);

    fireEvent.press(screen.getByRole('button', { name: 'Open the original' }));

    expect(openBrowserAsync).toHaveBeenCalledWith(GUIDELINE.url);
  });

  it('says that an entry without key points has no summary', async () => {
    await renderGuideline('elso-va-2021');

    expect(screen.getByText(/no summary of this guideline/)).toBeOnTheScreen();
  });

  it('says that an unknown id is not in the library', async () => {
    await renderGuideline('removed-entry');

    expect(screen.getByText('Not in the library')).toBeOnTheScreen();
  });
});
