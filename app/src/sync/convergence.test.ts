import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@primed/server/clock';
import { setUpTestServer } from '@primed/server/testing/setUpTestServer';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildData } from '../testing/recordData';
import { interceptNextResponse, syncInOrder, syncWithLostResponse } from '../testing/syncScenario';
import { openTestDevice } from '../testing/testDevice';

const testServer = await setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });

const DEVICE_COUNT = 3;
const TARGETS = ['case', 'case', 'note', 'note'].map((type) => ({ type, id: randomUUID() }));

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'save',
    'save',
    'delete',
    'sync',
    'loseResponse',
    'saveInFlight',
    'deleteInFlight',
    'restart',
    'skewClock',
  ),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  target: fc.constantFrom(...TARGETS),
  skewMs: fc.constantFrom(0, 5000, -5000, 365 * DAY_MS, -365 * DAY_MS),
});

/** Runs `steps` on three devices, syncs them all, and returns their records with a log of every local write. */
async function runSimulation(steps) {
  const account = await testServer.createAccount();
  const skewsMs = Array(DEVICE_COUNT).fill(0);
  const openDevice = (index, storage?) =>
    openTestDevice(testServer.url, account, { storage, getTime: () => Date.now() + skewsMs[index] });
  const devices = await Promise.all(skewsMs.map((_skewMs, index) => openDevice(index)));
  const writes = [];

  async function writeRecord(device, { type, id }, isDeletion) {
    const data = isDeletion
      ? null
      : buildData(type, { [type === 'case' ? 'notes' : 'html']: `write ${writes.length}` });
    await (isDeletion ? device.deleteRecord(type, id) : device.saveRecord(type, id, data));
    const [{ updatedAt }] = await device.database.selectRows(
      'SELECT updated_at AS updatedAt FROM sync_states WHERE id = ?',
      [id],
    );
    writes.push({ id, updatedAt, data });
  }

  for (const { action, deviceIndex, target, skewMs } of steps) {
    const device = devices[deviceIndex];
    if (action === 'save' || action === 'delete') await writeRecord(device, target, action === 'delete');
    if (action === 'sync') await device.runSync();
    if (action === 'loseResponse') await syncWithLostResponse(device);
    if (action === 'skewClock') skewsMs[deviceIndex] = skewMs;
    if (action === 'saveInFlight' || action === 'deleteInFlight') {
      interceptNextResponse(device, () => writeRecord(device, target, action === 'deleteInFlight'));
      await device.runSync();
    }
    if (action === 'restart') {
      await device.database.close();
      devices[deviceIndex] = await openDevice(deviceIndex, device.storage);
    }
  }

  await syncInOrder(...devices, ...devices);
  const recordsByDevice = [];
  for (const device of devices) {
    recordsByDevice.push([...(await device.listRecords('case')), ...(await device.listRecords('note'))]);
    await device.close();
  }
  return { recordsByDevice, writes };
}

it('makes three devices converge on the latest write of every record', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 20, maxLength: 40 }),
    async (steps) => {
      const { recordsByDevice, writes } = await runSimulation(steps);

      const [records] = recordsByDevice;
      expect(recordsByDevice).toEqual(Array(DEVICE_COUNT).fill(records));
      for (const id of new Set(writes.map((write) => write.id))) {
        const recordWrites = writes.filter((write) => write.id === id);
        const latestTime = Math.max(...recordWrites.map((write) => write.updatedAt));
        const latestData = recordWrites
          .filter((write) => write.updatedAt === latestTime)
          .map((write) => write.data);
        expect(latestData).toContainEqual(records.find((record) => record.id === id)?.data ?? null);
      }
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 40 });
}, 180_000);
