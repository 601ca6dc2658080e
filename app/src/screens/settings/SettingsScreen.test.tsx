import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getStoredProfile } from '../../database/profile';
import { saveRecords } from '../../database/records';
import { useAppearanceStore } from '../../store/appearanceStore';
import { ChatProvider } from '../../store/ChatProvider';
import { buildData } from '../../testing/recordData';
import { openTestPhone } from '../../testing/testPhone';
import { ProfileScreen } from './ProfileScreen';
import { SettingsScreen } from './SettingsScreen';
import { SyncStatusScreen } from './SyncStatusScreen';

const caseId = randomUUID();

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function openPhoneWithUnsyncedCase() {
  const phone = await openTestPhone({ isOnline: false });
  await phone.database.runTransaction((transaction) =>
    saveRecords(transaction, 'case', [{ id: caseId, data: buildData('case') }]),
  );
  return phone;
}

describe('SettingsScreen', () => {
  it('shows the number of pending changes', async () => {
    const phone = await openPhoneWithUnsyncedCase();

    await phone.renderScreen(SettingsScreen);

    expect(await screen.findByText('1 change waiting')).toBeOnTheScreen();
  });

  it('stores the chosen appearance', async () => {
    await (await openTestPhone()).renderScreen(SettingsScreen);

    fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

    expect(useAppearanceStore.getState().appearance).toBe('dark');
  });

  it('warns before a sign-out that would lose a change', async () => {
    await (await openPhoneWithUnsyncedCase()).renderScreen(SettingsScreen);

    await pressButton('Sign out');

    expect(await screen.findByText('1 change hasn’t synced')).toBeOnTheScreen();
  });

  it('keeps the account when the deletion request fails', async () => {
    const phone = await openTestPhone();
    await phone.renderScreen(SettingsScreen);
    await pressButton('Delete account');
    await screen.findByText('Delete your account?');

    await pressButton('Delete account');

    await screen.findByText('Can’t reach Primed. Check your connection.');
    expect(phone.authStore.getState().account).toBe(phone.account);
  });
});

describe('SyncStatusScreen', () => {
  it('opens a rejected case in the case form', async () => {
    const phone = await openPhoneWithUnsyncedCase();
    await phone.database.runTransaction((transaction) =>
      transaction.runStatement(
        "UPDATE sync_states SET status = 'rejected', rejection_code = 'invalid_record'",
      ),
    );
    const { onNavigate } = await phone.renderScreen(() => (
      <ChatProvider>
        <SyncStatusScreen />
      </ChatProvider>
    ));

    await pressButton(/Case · Mar 2, 2026/);

    expect(onNavigate).toHaveBeenCalledWith('CaseForm', { caseId });
  });
});

describe('ProfileScreen', () => {
  it('queues the trimmed values while offline', async () => {
    const { renderScreen, database } = await openTestPhone({ isOnline: false });
    await renderScreen(ProfileScreen);
    fireEvent.changeText(screen.getByLabelText('Credential'), ' CCP ');

    await pressButton('Save');

    await waitFor(async () =>
      expect((await getStoredProfile(database)).pendingUpdate).toMatchObject({ credential: 'CCP' }),
    );
  });

  it('shows an error for a blank name', async () => {
    await (await openTestPhone()).renderScreen(ProfileScreen);

    fireEvent.changeText(screen.getByLabelText('Name'), ' ');

    expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  });
});
