import { hasAcceptedDisclaimer } from '@primed/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getProfile } from '../../database/profile';
import { openTestPhone } from '../../testing/testPhone';
import { DisclaimerAcceptanceScreen } from './DisclaimerAcceptanceScreen';

async function renderDisclaimer() {
  const phone = await openTestPhone({ user: { disclaimerAcceptedAt: null, disclaimerVersion: 0 } });
  await phone.renderScreen(DisclaimerAcceptanceScreen);
  return phone;
}

describe('DisclaimerAcceptanceScreen', () => {
  it('disables Continue until the checkbox is ticked', async () => {
    await renderDisclaimer();

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('stores the acceptance while the server is unreachable', async () => {
    const { database } = await renderDisclaimer();

    fireEvent.press(screen.getByRole('checkbox', { name: 'I understand' }));
    fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

    await waitFor(async () => expect(hasAcceptedDisclaimer(await getProfile(database))).toBe(true));
  });
});
