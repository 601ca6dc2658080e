import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { deleteCachedTeam, markTeamRefreshed, saveTeam } from '../../database/teams';
import { buildTeam } from '../../services/teams/testing/teamData';
import { openTestPhone } from '../../testing/testPhone';
import { TeamScreen } from './TeamScreen';

async function renderTeam({ role = 'admin', isOnline = false, isDownloaded = true } = {}) {
  const phone = await openTestPhone({ isOnline });
  const team = buildTeam({ role });
  jest.spyOn(phone.account.sync, 'syncNow').mockResolvedValue();
  await phone.database.runTransaction(async (transaction) => {
    await saveTeam(transaction, team);
    if (isDownloaded) await markTeamRefreshed(transaction, team.id);
  });
  return { team, ...phone, ...(await phone.renderScreen(TeamScreen, { teamId: team.id })) };
}

async function pressButton(name) {
  await fireEventAsync.press(await screen.findByRole('button', { name, disabled: false }));
}

describe('TeamScreen', () => {
  it('opens the editor from an admin’s empty tab', async () => {
    const { team, onNavigate } = await renderTeam();

    await pressButton('New protocol');

    expect(onNavigate).toHaveBeenCalledWith('SharedItemEditor', { teamId: team.id, kind: 'protocol' });
  });

  it('offers a member no admin action in the menu', async () => {
    await renderTeam({ role: 'member' });

    await pressButton('More actions');

    expect(await screen.findByText('Leave team')).toBeOnTheScreen();
    expect(screen.queryAllByText(/Invites|Rename team|Delete team/)).toEqual([]);
  });

  it('does not call a tab empty before the first download', async () => {
    await renderTeam({ isDownloaded: false });

    expect(await screen.findByText('Not on this phone yet')).toBeOnTheScreen();
  });

  it('shares a new invite with its code', async () => {
    const { team, adapters, sendRequest } = await renderTeam({ isOnline: true });
    sendRequest.mockResolvedValueOnce([]).mockResolvedValueOnce({
      code: '7KQM4XRD',
      teamId: team.id,
      expiresAt: team.createdAt,
      usesLeft: 25,
    });

    await pressButton('Invite');
    await pressButton('Share');

    expect(adapters.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('7KQM 4XRD'));
  });

  it('says that inviting needs a connection when offline', async () => {
    const { sendRequest } = await renderTeam();

    await pressButton('Invite');

    expect(await screen.findByText(/This needs a connection/)).toBeOnTheScreen();
    expect(sendRequest).not.toHaveBeenCalled();
  });

  it('shows the new name after a rename', async () => {
    const { team, sendRequest } = await renderTeam({ isOnline: true });
    sendRequest.mockImplementationOnce(async (_schema, { data }) => ({ ...team, ...data }));

    await pressButton('More actions');
    await pressButton('Rename team');
    fireEvent.changeText(screen.getByDisplayValue(team.name), 'Northside ECMO');
    await pressButton('Save');

    expect(await screen.findByText('Northside ECMO')).toBeOnTheScreen();
  });

  it('closes after the team is deleted', async () => {
    const { navigation, sendRequest } = await renderTeam({ isOnline: true });
    sendRequest.mockResolvedValueOnce('');

    await pressButton('More actions');
    await pressButton('Delete team');
    await pressButton('Delete');

    await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Previous'));
  });

  it('explains that the user is no longer in the team', async () => {
    const { team, database } = await renderTeam();

    await database.runTransaction((transaction) => deleteCachedTeam(transaction, team.id));

    expect(await screen.findByText('You’re no longer in this team')).toBeOnTheScreen();
  });
});
