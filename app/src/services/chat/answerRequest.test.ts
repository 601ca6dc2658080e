import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { deleteChat } from '../../database/chats';
import { failInterruptedMessages, listMessages } from '../../database/messages';
import { AppError } from '../appError';
import { openChatDevice, QUESTION } from './testing/openChatDevice';
import { setUpChatServer } from './testing/setUpChatServer';

const server = await setUpChatServer();

describe('a finished answer', () => {
  it('stores only the sources that it cites', async () => {
    const device = await openChatDevice(server);

    const answer = await device.completeAnswer(await device.askQuestion(), 'Above 480 s [1], not [19].');

    expect(answer.data).toMatchObject({
      status: 'done',
      finishReason: 'complete',
      sources: [{ citationIndex: 1 }],
    });
  });

  it('records that the model truncated it', async () => {
    const device = await openChatDevice(server);

    const answer = await device.completeAnswer(await device.askQuestion(), 'Above 4', 'truncated');

    expect(answer.data.finishReason).toBe('truncated');
  });

  it('is accepted by sync with its question', async () => {
    const device = await openChatDevice(server);
    await device.completeAnswer(await device.askQuestion(), 'Above 480 s [1].');

    await device.runSync();

    expect((await device.listRecords('message')).map((message) => message.syncStatus)).toEqual([
      'synced',
      'synced',
    ]);
  });

  it('comes from the general source when the user is no longer in the team', async () => {
    const device = await openChatDevice(server);

    const modelCall = await device.askQuestion(QUESTION, { teamId: randomUUID(), sharedItemId: null });
    const answer = await device.completeAnswer(modelCall, 'Above 480 s.');

    expect(answer.data.status).toBe('done');
    expect(device.onTeamNotFound).toHaveBeenCalledOnce();
  });
});

describe('an answer in progress', () => {
  it('keeps its text when it is stopped', async () => {
    const device = await openChatDevice(server);
    const { chatId } = await device.streamPartialAnswer('Keep the');

    device.service.stopAnswer(chatId);

    expect((await device.waitForAnswer()).data).toMatchObject({ text: 'Keep the', finishReason: 'stopped' });
  });

  it.each([
    ['it is stopped', (device, { chatId }) => device.service.stopAnswer(chatId)],
    ['the model fails', (_device, { modelCall }) => modelCall.throwError()],
  ])('keeps the sources cited so far when %s', async (_name, endAnswer) => {
    const device = await openChatDevice(server);

    endAnswer(device, await device.streamPartialAnswer('Above 480 s [1]. The'));

    expect((await device.waitForAnswer()).data.sources).toMatchObject([{ id: 'sts-anticoagulation-2018' }]);
  });

  it('keeps the sources cited so far at the launch after a kill', async () => {
    const device = await openChatDevice(server);
    const { chatId } = await device.streamPartialAnswer('Above 480 s [1]. The');

    await device.database.runTransaction(failInterruptedMessages);

    const [, answer] = await listMessages(device.database, chatId);
    expect(answer.data.sources).toMatchObject([{ id: 'sts-anticoagulation-2018' }]);
  });

  it('is failed with its question and partial text at the launch after a kill', async () => {
    const device = await openChatDevice(server);
    const { chatId, modelCall } = await device.streamPartialAnswer('Keep the');
    modelCall.sendToken(' ACT');
    await expect
      .poll(() => device.database.selectRows('SELECT text FROM partial_answers'))
      .toEqual([{ text: 'Keep the ACT' }]);

    await device.database.runTransaction(failInterruptedMessages);

    expect(await listMessages(device.database, chatId)).toMatchObject([
      { data: { text: QUESTION } },
      { data: { text: 'Keep the ACT', status: 'failed', failureCode: 'interrupted' } },
    ]);
  });

  it('fails with its partial text when it does not continue after the phone is unlocked', async () => {
    const device = await openChatDevice(server, { resumeTimeoutMs: 0 });
    await device.streamPartialAnswer('Keep the');

    device.service.handleBackground();
    device.service.handleForeground();

    expect((await device.waitForAnswer()).data).toMatchObject({
      text: 'Keep the',
      failureCode: 'interrupted',
    });
  });

  it('does not bring back its deleted chat when it finishes', async () => {
    const device = await openChatDevice(server);
    const { chatId, modelCall } = await device.streamPartialAnswer('Keep the');

    await device.database.runTransaction((transaction) => deleteChat(transaction, chatId));
    await device.completeAnswer(modelCall, ' ACT');
    await device.runSync();

    expect(await device.listRecords('chat')).toEqual([]);
    expect(await device.listRecords('message')).toEqual([]);
  });

  it('ends the model request after its chat is deleted', async () => {
    const device = await openChatDevice(server);
    const { chatId, modelCall } = await device.streamPartialAnswer('Keep the');

    await device.database.runTransaction((transaction) => deleteChat(transaction, chatId));
    modelCall.sendToken(' ACT');

    await expect.poll(() => modelCall.signal.aborted).toBe(true);
  });

  it('stays on screen as failed when it cannot be stored', async () => {
    const device = await openChatDevice(server);
    const modelCall = await device.askQuestion();
    vi.spyOn(device.database, 'runTransaction').mockRejectedValue(
      new AppError('storage_failed', 'Disk full'),
    );

    await device.completeAnswer(modelCall, 'Above 480 s.');

    expect(device.getLatestAnswer()).toMatchObject({ text: 'Above 480 s.', failureCode: 'storage_failed' });
  });
});
