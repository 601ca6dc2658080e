import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { buildData } from '../../testing/recordData';
import { groupIntoTurns, selectPreviousMessages } from './turns';

const buildMessage = (role, text, status = 'done') => ({
  id: randomUUID(),
  data: buildData('message', { role, text, status }),
});
const buildTurn = (question, answer, status?) => ({
  question: buildMessage('user', question),
  answer: buildMessage('assistant', answer, status),
});
const selectTexts = (turns) => selectPreviousMessages(turns).map((message) => message.text);

describe('groupIntoTurns', () => {
  it('keeps a message whose counterpart has not synced', () => {
    const messages = [
      buildMessage('assistant', 'A1'),
      buildMessage('user', 'Q2'),
      buildMessage('user', 'Q3'),
      buildMessage('assistant', 'A3'),
    ];

    const turns = groupIntoTurns(messages);

    expect(turns.map(({ question, answer }) => [question?.data.text, answer?.data.text])).toEqual([
      [undefined, 'A1'],
      ['Q2', undefined],
      ['Q3', 'A3'],
    ]);
  });
});

describe('selectPreviousMessages', () => {
  it('omits a turn whose answer failed or is empty', () => {
    const turns = [buildTurn('Q1', 'A1'), buildTurn('Q2', 'A2', 'failed'), buildTurn('Q3', '')];

    expect(selectTexts(turns)).toEqual(['Q1', 'A1']);
  });

  it('keeps the newest 10 turns', () => {
    const turns = Array.from({ length: 12 }, (_, index) => buildTurn(`Q${index}`, `A${index}`));

    const texts = selectTexts(turns);

    expect([texts.length, texts[0], texts.at(-1)]).toEqual([20, 'Q2', 'A11']);
  });

  it('omits the older turns that exceed the length limit', () => {
    const longAnswer = 'a'.repeat(30_000);

    expect(selectTexts([buildTurn('Q1', longAnswer), buildTurn('Q2', longAnswer)])).toEqual([
      'Q2',
      longAnswer,
    ]);
  });
});
