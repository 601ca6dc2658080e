import { randomUUID } from 'node:crypto';
import { setUpTestServer } from '@primed/server/testing/setUpTestServer';
import { expect, it } from 'vitest';
import { openDevices, syncInOrder } from '../testing/syncScenario';
import { createFolder, deleteFolder, getFolderTree, moveFolder, renameFolder } from './folders';

const testServer = await setUpTestServer();

function runWrite({ database }, write, input) {
  return database.runTransaction((transaction) => write(transaction, input));
}

async function addFolder(device, name, parentId = null) {
  const id = randomUUID();
  await runWrite(device, createFolder, { id, name, parentId });
  return id;
}

async function listRootNames({ database }) {
  return (await getFolderTree(database)).roots.map((node) => node.name);
}

it('shows a subfolder at the root when it was added offline to a folder that another device deleted', async () => {
  const [deviceA, deviceB] = await openDevices(testServer);
  const parentId = await addFolder(deviceA, 'ECMO');
  await syncInOrder(deviceA, deviceB);

  await runWrite(deviceA, deleteFolder, parentId);
  await addFolder(deviceB, 'Circuits', parentId);
  await syncInOrder(deviceA, deviceB, deviceA);

  expect(await listRootNames(deviceA)).toEqual(['Circuits']);
  expect(await listRootNames(deviceB)).toEqual(['Circuits']);
});

it('leaves the other folder of a resolved cycle at the root when one is moved', async () => {
  const [deviceA, deviceB] = await openDevices(testServer);
  const firstId = await addFolder(deviceA, 'First');
  const secondId = await addFolder(deviceA, 'Second');
  await syncInOrder(deviceA, deviceB);
  await runWrite(deviceA, moveFolder, { id: firstId, parentId: secondId });
  await runWrite(deviceB, moveFolder, { id: secondId, parentId: firstId });
  await syncInOrder(deviceB, deviceA);

  await runWrite(deviceA, moveFolder, { id: firstId, parentId: await addFolder(deviceA, 'Target') });

  expect(await listRootNames(deviceA)).toEqual(['Second', 'Target']);
});

it('rejects a move into a descendant', async () => {
  const [device] = await openDevices(testServer, [{}]);
  const id = await addFolder(device, 'ECMO');
  const childId = await addFolder(device, 'Circuits', id);

  const move = runWrite(device, moveFolder, { id, parentId: childId });

  await expect(move).rejects.toMatchObject({ code: 'conflict' });
});

it('keeps the position of a renamed folder', async () => {
  const [device] = await openDevices(testServer, [{}]);
  const parentId = await addFolder(device, 'ECMO');
  const id = await addFolder(device, 'Circuits', parentId);

  await runWrite(device, renameFolder, { id, name: 'Cannulas' });

  expect((await device.findRecord('folder', id)).data).toEqual({ name: 'Cannulas', parentId, depth: 1 });
});
