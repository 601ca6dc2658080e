import { setUpTestServer } from '@primed/server/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';
import { getProfile, queueProfileUpdate } from '../database/profile';
import { interceptNextResponse, openDevices } from '../testing/syncScenario';
import { profileSync } from './profileSync';

const testServer = await setUpTestServer();

const editProfile = (device, update) =>
  device.database.runTransaction((transaction) => queueProfileUpdate(transaction, update));

describe('profileSync', () => {
  it('delivers every edit that was queued offline to the other device', async () => {
    const [first, second] = await openDevices(testServer);
    await editProfile(first, { displayName: 'Chief' });
    await editProfile(first, { credential: 'CCP' });

    await first.runSync(profileSync);
    await second.runSync(profileSync);

    expect(await getProfile(second.database)).toMatchObject({ displayName: 'Chief', credential: 'CCP' });
  });

  it('clears the queue once the server has acknowledged it', async () => {
    const [device] = await openDevices(testServer);
    await editProfile(device, { credential: 'CCP' });

    await device.runSync(profileSync);

    expect(await profileSync.countPendingChanges(device.database)).toBe(0);
  });

  it('keeps an edit that is made while the request is in flight', async () => {
    const [device] = await openDevices(testServer);
    await editProfile(device, { credential: 'CCP' });
    interceptNextResponse(device, () => editProfile(device, { credential: 'ECCP' }));

    await device.runSync(profileSync);

    expect(await getProfile(device.database)).toMatchObject({ credential: 'ECCP' });
  });
});
