import { findUnsupportedNumbers, listCitedSources, parseCitationMarkers } from '@primed/domain';
import { retrieveSources } from '@primed/server/chat/retrieval/retrieveSources';
import { buildSystemPrompt } from '@primed/server/chat/systemPrompt';
import { describe, expect, it } from 'vitest';
import { createAnswerReport } from './evaluation/answerReport';
import { buildProtocolIndex } from './evaluation/retrievalScores';
import { DEVELOPMENT_NOTICE, REFUSAL } from './fakeAnswers/cannedAnswers';
import { composeAnswer } from './fakeAnswers/composeAnswer';
import { createFakeAssistant } from './fakeAssistant';

function askQuestion(text, teamIndex?) {
  const { sources } = retrieveSources({ text, previousMessages: [] }, teamIndex);
  const systemPrompt = buildSystemPrompt(teamIndex ? 'team' : 'general', sources);
  return { sources, answer: composeAnswer(systemPrompt, [{ role: 'user', text, jpegImages: [] }]) };
}

describe('composeAnswer', () => {
  it.each([
    ['Target ACT on CPB?', 'sts-anticoagulation-2018'],
    ['What are the criteria for VV ECMO?', 'elso-vv-2021'],
    ['What are the rewarming limits on bypass?', 'sts-temperature-2015'],
    ['How can the kidneys be protected on bypass?', 'sts-aki-2023'],
  ])('answers "%s" with the numbers of %s', (question, expectedId) => {
    const { answer, sources } = askQuestion(question);

    expect(listCitedSources(answer, sources)).toMatchObject([{ id: expectedId }]);
    expect(findUnsupportedNumbers(answer, sources)).toEqual([]);
  });

  it.each([
    'cardiopulmonary bypass',
    'ECMO',
    'cannulation',
    'anticoagulation',
    'myocardial protection',
    'blood gas management',
    'circulatory arrest',
    'mechanical support',
  ])('has an answer on %s', (topic) => {
    expect(askQuestion(`Tell me about ${topic}`).answer).not.toContain(DEVELOPMENT_NOTICE);
  });

  it('cites nothing when the prompt has no source', () => {
    const answer = composeAnswer(buildSystemPrompt('general', []), [{ text: 'Target ACT on CPB?' }]);

    expect(parseCitationMarkers(answer)).toEqual([]);
  });

  it('names and quotes the team item', async () => {
    const { answer } = askQuestion('Target ACT on CPB?', await buildProtocolIndex());

    expect(answer).toContain(
      '**Heparin dosing** says: “Do not start bypass until the ACT exceeds 480 seconds.” [2]',
    );
  });

  it.each(['How much heparin for my patient?', 'Air in the line right now!'])('declines "%s"', (question) => {
    expect(askQuestion(question).answer).toBe(REFUSAL);
  });

  it('explains how to connect a model for any other question', () => {
    expect(askQuestion('What is the capital of France?').answer).toContain(DEVELOPMENT_NOTICE);
  });
});

describe('createAnswerReport', () => {
  it('lists the sources that a streamed answer cites', async () => {
    const report = await createAnswerReport(createFakeAssistant({ durationMs: 0 }));

    expect(report).toContain('- Cited sources: [1] Anticoagulation during CPB; [2] Heparin dosing');
  });
});
