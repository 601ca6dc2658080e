import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { REPOSITORY_DIRECTORY } from '../environment';
import { selectAssistantClient } from '../selectAssistantClient';
import { createAnswerReport } from './answerReport';
import guidelineQuestions from './guidelineQuestions.json';
import heldOutQuestions from './heldOutQuestions.json';
import independentProtocols from './independentProtocols.json';
import independentQuestions from './independentQuestions.json';
import offTopicQuestions from './offTopicQuestions.json';
import {
  buildProtocolIndex,
  countRetrievedKeyPoints,
  listQuestionsWithSources,
  rankQuestions,
  type RankedQuestion,
} from './retrievalScores';
import tuningQuestions from './tuningQuestions.json';

function printScores(name: string, results: RankedQuestion[]): void {
  const formatShare = (count: number): string => `${count} (${((100 * count) / results.length).toFixed(1)}%)`;
  const firstCount = results.filter(({ rank }) => rank === 1).length;
  const retrievedCount = results.filter(({ rank }) => rank !== null).length;
  console.log(
    `| ${name} | ${results.length} | ${formatShare(firstCount)} | ${formatShare(retrievedCount)} |`,
  );
}

const index = await buildProtocolIndex();
const tuningResults = rankQuestions(index, tuningQuestions);

console.log('| Questions | Count | First (target 80%) | Top 8 (target 95%) |\n| --- | --- | --- | --- |');
printScores('Tuning', tuningResults);
printScores('Held out', rankQuestions(index, heldOutQuestions));
const independentIndex = await buildProtocolIndex(independentProtocols);
printScores('Independent', rankQuestions(independentIndex, independentQuestions));

const { tuning, heldOut, independent, unanswered } = guidelineQuestions;
console.log('\n| Guideline questions | Count | Key point retrieved |\n| --- | --- | --- |');
console.log(`| Tuning | ${tuning.length} | ${countRetrievedKeyPoints(tuning)} |`);
console.log(`| Held out | ${heldOut.length} | ${countRetrievedKeyPoints(heldOut)} |`);
console.log(`| Independent | ${independent.length} | ${countRetrievedKeyPoints(independent)} |`);
console.log(
  `| No key point applies | ${unanswered.length} | ${listQuestionsWithSources(unanswered).length} |`,
);

const falseMatches = listQuestionsWithSources(offTopicQuestions, index);
console.log(
  `\nOff-topic questions that retrieved a source: ${falseMatches.length} of ${offTopicQuestions.length}`,
);
for (const question of falseMatches) console.log(`- ${question}`);

// Held-out and independent misses are never printed, so that nobody tunes on them.
console.log('\nTuning questions whose item was not first:');
for (const { question, rank } of tuningResults.filter((result) => result.rank !== 1)) {
  console.log(`- ${question} (${rank === null ? 'not retrieved' : `rank ${rank}`})`);
}

if (process.env.ASSISTANT_BASE_URL) {
  const outputDirectory = join(REPOSITORY_DIRECTORY, 'output/evaluation');
  const reportPath = join(outputDirectory, 'answers.md');
  const report = await createAnswerReport(selectAssistantClient(process.env));
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(reportPath, `# Answers of ${process.env.ASSISTANT_MODEL}\n\n${report}\n`);
  console.log(`\nWrote the model's answers to ${reportPath}`);
} else {
  console.log('\nNo model was run: ASSISTANT_BASE_URL is not set.');
}
