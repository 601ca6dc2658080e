import { describe, expect, it } from 'vitest';
import { t } from '../../localization/i18n';
import { extractInviteCode } from './inviteCodeInput';

describe('extractInviteCode', () => {
  it.each([
    ['7kq', '7KQ'],
    [' 7kqm-4xrd\n', '7KQM4XRD'],
    ['7KQM4XRDX', '7KQM4XRD'],
    ['7K.Q!', '7KQ'],
  ])('reads %j as %s', (text, expectedCode) => {
    expect(extractInviteCode(text)).toBe(expectedCode);
  });

  it('finds the code in a shared invitation whose team name looks like one', () => {
    const message = t('team.invite.message', { name: 'UCSF TEAM', code: '7KQM 4XRD', date: 'Jan 15' });

    expect(extractInviteCode(message)).toBe('7KQM4XRD');
  });
});
