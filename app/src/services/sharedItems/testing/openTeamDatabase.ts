import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { openTestDevice } from '../../../testing/testDevice';
import { cacheItems } from './sampleItems';

/** Opens a phone's database, without a server, in which `items` and their team are cached. */
export async function openTeamDatabase(items) {
  const device = await openTestDevice('', { user: { id: randomUUID(), displayName: 'Test Admin' } });
  onTestFinished(device.close);
  await cacheItems(device.database, items);
  return device.database;
}
