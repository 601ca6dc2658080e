import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppError } from '../../services/appError';
import { buildTeam } from '../../services/teams/testing/teamData';
import { openTestPhone } from '../../testing/testPhone';
import { JoinTeamScreen } from './JoinTeamScreen';

jest.mock('expo-clipboard', () => ({ getStringAsync: async () => 'Our code is 7KQM 4XRD.' }));

async function renderJoinScreen(options?) {
  const phone = await openTestPhone(options);
  return { ...phone, ...(await phone.renderScreen(JoinTeamScreen)) };
}

const typeCode = (text) => fireEvent.changeText(screen.getByLabelText('Invite code'), text);
const getJoinButton = () => screen.getByRole('button', { name: 'Join team' });

describe('JoinTeamScreen', () => {
  it('pastes the code from a copied message', async () => {
    await renderJoinScreen();

    fireEvent.press(screen.getByRole('button', { name: 'Paste' }));

    expect(await screen.findByDisplayValue('7KQM4XRD')).toBeOnTheScreen();
  });

  it('opens the team after joining', async () => {
    const { sendRequest, onNavigate } = await renderJoinScreen();
    const team = buildTeam();
    sendRequest.mockResolvedValueOnce(team);

    typeCode('7kqm-4xrd');
    fireEvent.press(getJoinButton());

    await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('Team', { teamId: team.id }));
  });

  it('keeps the code when the server refuses it', async () => {
    const { sendRequest } = await renderJoinScreen();
    sendRequest.mockRejectedValueOnce(new AppError('invite_not_found', 'No usable invite has this code'));

    typeCode('7KQM4XRD');
    fireEvent.press(getJoinButton());

    expect(await screen.findByText(/That code isn’t valid/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('7KQM4XRD')).toBeOnTheScreen();
  });

  it.each([
    ['Codes never contain 0, O, 1, I or L.', '7KQM4XR0', true],
    ['Joining a team needs a connection.', '7KQM4XRD', false],
  ])('disables Join with "%s"', async (message, code, isOnline) => {
    await renderJoinScreen({ isOnline });

    typeCode(code);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getJoinButton()).toBeDisabled();
  });
});
