import { fireEvent, screen } from '@testing-library/react-native';
import { openTestPhone } from '../../testing/testPhone';
import { CertificationCard } from './CertificationCard';

afterEach(() => jest.useRealTimers());

async function renderCardOn(date) {
  jest.useFakeTimers({ now: new Date(`${date}T12:00`), advanceTimers: true });
  const phone = await openTestPhone({ user: { certificationGoal: { kind: 'abcpRecertification' } } });
  const { onNavigate } = await phone.renderScreen(CertificationCard);
  await screen.findByText('40 cases to go');
  return onNavigate;
}

describe('CertificationCard', () => {
  it('leads to the year that has just ended in July', async () => {
    const onNavigate = await renderCardOn('2026-07-31');

    fireEvent.press(screen.getByRole('button', { name: 'View that year' }));

    expect(onNavigate).toHaveBeenCalledWith('Certification', { date: '2026-06-30' });
  });

  it('shows no filing prompt after the deadline', async () => {
    await renderCardOn('2026-08-01');

    expect(screen.queryByText('View that year')).toBeNull();
  });
});
