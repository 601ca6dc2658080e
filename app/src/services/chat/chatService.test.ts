import { describe, expect, it, vi } from 'vitest';
import { deleteChat } from '../../database/chats';
import { GENERAL_SOURCE, getDraft } from '../../database/drafts';
import { AppError } from '../appError';
import { openChatDevice, QUESTION } from './testing/openChatDevice';
import { setUpChatServer } from './testing/setUpChatServer';

const server = await setUpChatServer();

describe('sendDraft', () => {
  it('moves the draft into a new chat before the answer arrives', async () => {
    const device = await openChatDevice(server);

    await device.askQuestion();

    const [chat] = await device.listRecords('chat');
    expect(chat.data.title).toBe(QUESTION);
    expect(await getDraft(device.database)).toMatchObject({ chatId: chat.id, text: '' });
    expect(device.getLatestAnswer().status).toBe('sending');
  });

  it('asks once when Send is tapped twice', async () => {
    const { service, listRecords } = await openChatDevice(server);
    service.draft.setState({ text: QUESTION });

    await Promise.all([service.sendDraft(GENERAL_SOURCE), service.sendDraft(GENERAL_SOURCE)]);
    await server.waitForModelCall();

    expect(await listRecords('message')).toHaveLength(2);
  });

  it('sends the earlier turn and its photo with a follow-up', async () => {
    const device = await openChatDevice(server);
    device.service.draft.setState({ imageUrls: [await device.addPhoto()] });
    await device.completeAnswer(await device.askQuestion(), 'Above 480 s.');

    const { messages } = await device.askQuestion('And in children?');

    expect(messages.map(({ text, jpegImages }) => [text, jpegImages.length])).toEqual([
      [QUESTION, 1],
      ['Above 480 s.', 0],
      ['And in children?', 0],
    ]);
  });

  it('stores the answer in its own chat when another chat is opened at once', async () => {
    const device = await openChatDevice(server);
    const { chatId: otherChatId } = (await device.completeAnswer(await device.askQuestion('Other?'), 'Yes.'))
      .data;
    device.service.draft.setState({ chatId: null });

    const modelCall = device.askQuestion();
    device.service.draft.setState({ chatId: otherChatId });
    const answer = await device.completeAnswer(await modelCall, 'Above 480 s.');

    expect((await device.findRecord('chat', answer.data.chatId)).data.title).toBe(QUESTION);
    expect(device.service.draft.getState().chatId).toBe(otherChatId);
  });

  it('starts a new chat when the open one has been deleted', async () => {
    const device = await openChatDevice(server);
    const { chatId } = (await device.completeAnswer(await device.askQuestion(), 'Above 480 s.')).data;
    await device.database.runTransaction((transaction) => deleteChat(transaction, chatId));

    await device.askQuestion('And in children?');

    expect(await device.findRecord('chat', chatId)).toBeNull();
    expect(await device.listRecords('chat')).toMatchObject([{ data: { title: 'And in children?' } }]);
  });

  it('keeps the draft when the local write fails', async () => {
    const device = await openChatDevice(server);
    vi.spyOn(device.database, 'runTransaction').mockRejectedValue(
      new AppError('storage_failed', 'Disk full'),
    );

    await expect(device.askQuestion()).rejects.toMatchObject({ code: 'storage_failed' });

    expect(device.service.draft.getState()).toMatchObject({ chatId: null, text: QUESTION });
  });
});

describe('sendDraft with photos', () => {
  async function failSecondUpload() {
    const device = await openChatDevice(server);
    const imageUrls = [await device.addPhoto(), await device.addPhoto()];
    device.service.draft.setState({ imageUrls });
    const { sendRequest: sendRealRequest } = device.api;
    const sendRequest = vi
      .spyOn(device.api, 'sendRequest')
      .mockImplementationOnce(sendRealRequest)
      .mockRejectedValueOnce(new AppError('network_failed', 'Dropped'));
    await expect(device.askQuestion()).rejects.toMatchObject({ code: 'network_failed' });
    return { device, imageUrls, sendRequest };
  }

  it('keeps the draft when an upload fails', async () => {
    const { device, imageUrls } = await failSecondUpload();

    expect(await getDraft(device.database)).toMatchObject({ chatId: null, text: QUESTION, imageUrls });
  });

  it('uploads only the missing photo on the next attempt', async () => {
    const { device, sendRequest } = await failSecondUpload();
    sendRequest.mockClear();

    const { messages } = await device.askQuestion();

    expect(sendRequest).toHaveBeenCalledOnce();
    expect(messages[0].jpegImages).toHaveLength(2);
  });

  it('keeps the draft when sending is canceled during an upload', async () => {
    const { service, addPhoto } = await openChatDevice(server);
    service.draft.setState({ text: QUESTION, imageUrls: [await addPhoto()] });
    const abortController = new AbortController();

    const submission = service.sendDraft(GENERAL_SOURCE, abortController.signal);
    abortController.abort();
    await submission;

    expect(service.draft.getState()).toMatchObject({ chatId: null, text: QUESTION });
  });
});

describe('sendText', () => {
  it('leaves the typed text in the draft', async () => {
    const { service } = await openChatDevice(server);
    service.draft.setState({ text: 'Half a thought' });

    await service.sendText(QUESTION, GENERAL_SOURCE);

    expect((await server.waitForModelCall()).messages[0].text).toBe(QUESTION);
    expect(service.draft.getState().text).toBe('Half a thought');
  });
});

describe('retryAnswer', () => {
  async function openDeviceWithDroppedAnswer() {
    const device = await openChatDevice(server);
    await device.streamPartialAnswer('Keep the');
    server.dropConnections();
    const failedAnswer = await device.waitForAnswer();
    return { device, failedAnswer, tapRetry: () => device.service.retryAnswer(failedAnswer, GENERAL_SOURCE) };
  }

  it('leaves one question and one answer when Retry is tapped twice', async () => {
    const { device, failedAnswer, tapRetry } = await openDeviceWithDroppedAnswer();

    await Promise.all([tapRetry(), tapRetry()]);
    const answer = await device.completeAnswer(await server.waitForModelCall(), 'Above 480 s.');

    expect(answer).toMatchObject({ id: failedAnswer.id, data: { text: 'Above 480 s.', failureCode: null } });
    expect(await device.listRecords('message')).toHaveLength(2);
  });

  it('keeps the partial text when the retry fails before its first token', async () => {
    const { device, tapRetry } = await openDeviceWithDroppedAnswer();

    await tapRetry();
    (await server.waitForModelCall()).throwError();

    expect((await device.waitForAnswer()).data).toMatchObject({
      text: 'Keep the',
      failureCode: 'assistant_unavailable',
    });
  });
});
