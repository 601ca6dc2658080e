import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { messageDataSchema } from '@primed/domain';
import { describe, expect, it } from 'vitest';
import { retrieveGuidelines } from './guidelineRetrieval';
import { splitPassages } from './passages';
import { retrieveSources } from './retrieveSources';
import { createTeamIndex } from './teamIndex';

const ITEMS = [
  { id: 'adult', title: 'Heparin dosing', body: 'Give 300 units/kg before bypass.' },
  { id: 'pediatric', title: 'Pediatric anticoagulation', body: 'Give heparin 400 units/kg.' },
  { id: 'prime', title: 'Pediatric prime', body: 'Use washed red cells at room temperature.' },
  { id: 'parking', title: 'Parking', body: 'Use the north garage.' },
];
const FILLER = 'Record the lot number of each disposable.\n\n'.repeat(300);

async function buildIndex(items) {
  const index = createTeamIndex(randomUUID());
  for (const item of items)
    await index.setItem({ id: randomUUID(), title: 'Manual', body: '', version: 1, pages: null, ...item });
  return index;
}

describe('searchItems', () => {
  it.each([
    [['UFH dose?'], 'adult'],
    [['hepairn dose'], 'adult'],
    [['Heparin dose?', 'and in children?'], 'pediatric'],
    [['Heparin dose?', 'and in children?', 'why?'], 'pediatric'],
    [['Heparin dose?', 'Which RBCs go in the prime?'], 'prime'],
    [['Does the cocktail for a tiny toddler sit at room temperature?'], 'prime'],
    [['garage passcode'], 'parking'],
    [['Where do I park?'], 'parking'],
  ])('ranks first for %j: %s', async (questions, expectedId) => {
    expect((await buildIndex(ITEMS)).searchItems(questions)[0].id).toBe(expectedId);
  });

  it('puts the pinned item first', async () => {
    expect((await buildIndex(ITEMS)).searchItems(['Heparin dose?'], 'prime')[0].id).toBe('prime');
  });

  it('includes the matching passage of a long item', async () => {
    const index = await buildIndex([{ body: `${FILLER}Give protamine slowly.\n\n${FILLER}` }]);

    expect(index.searchItems(['protamine'])[0].passage).toContain('Give protamine slowly.');
  });

  it('finds an item without text by its title', async () => {
    const index = await buildIndex([{ title: 'Heparin dosing', pages: [''] }]);

    expect(index.searchItems(['heparin'])).toMatchObject([{ title: 'Heparin dosing' }]);
  });
});

describe('writes to a team index', () => {
  const LARGE_ITEM = { id: 'manual', title: 'Manual', body: FILLER.repeat(10), version: 1, pages: null };

  it.each([
    ['setItem', (index) => index.setItem({ ...LARGE_ITEM, id: 'copy' })],
    ['removeItem', (index) => index.removeItem(LARGE_ITEM.id)],
  ])('%s yields to the event loop', async (_name, writeIndex) => {
    const index = await buildIndex([LARGE_ITEM]);

    const firstResult = await Promise.race([writeIndex(index), setImmediate('other task')]);

    expect(firstResult).toBe('other task');
  });

  it('no longer matches the previous text of a replaced item', async () => {
    const index = await buildIndex([...ITEMS, { id: 'parking', title: 'Lockers' }]);

    expect(index.searchItems(['north garage'])).toEqual([]);
  });
});

describe('retrieveGuidelines', () => {
  it.each([
    ['when to stop plavix before CABG', 'sts-pbm-2021'],
    ['DO₂ goal', 'sts-aki-2023'],
    ['P/F ratio for vv ecmo', 'elso-vv-2021'],
    ['pt has hit what do we use', 'sts-anticoagulation-2018'],
    ['KDIGO bundle', 'sts-aki-2023'],
    ['does hyperthermia cause AKI', 'sts-aki-2023'],
    ['how to classify extent of dissection', 'eacts-sts-aorta-2024'],
    ['fenoldopam dose', 'sts-aki-2023'],
    ['Target MAP on ECMO?', 'elso-neuro-2024'],
  ])('cites only the right guideline for "%s"', (question, expectedId) => {
    expect(retrieveGuidelines([question]).sources).toMatchObject([{ id: expectedId }]);
  });

  it.each([
    'Target MAP on CPB?',
    'Target ACT on ECMO?',
    'Target ACT in children?',
    'oxygenator failure',
    'how do we trial off vv',
    'Which cardioplegia on bypass?',
  ])('cites nothing for the weak overlap of "%s"', (question) => {
    expect(retrieveGuidelines([question]).sources).toEqual([]);
  });

  it.each(['Target ACT on CPB?', 'lvad inflow position', 'SACP flow rate'])(
    'offers no marginal further reading for "%s"',
    (question) => {
      expect(retrieveGuidelines([question]).furtherReadingIds).toEqual([]);
    },
  );

  it('offers a guideline without key points only as further reading', () => {
    expect(retrieveGuidelines(['ECMO transport'])).toEqual({
      sources: [],
      furtherReadingIds: ['elso-transport-2022'],
    });
  });
});

describe('retrieveSources', () => {
  it.each(['What temperature should I bake chicken at?', 'How do I bypass a paywall?'])(
    'retrieves nothing for "%s" after a clinical question',
    async (text) => {
      const previousMessages = [{ role: 'user', text: 'Heparin dose?' }];

      expect(retrieveSources({ text, previousMessages }, await buildIndex(ITEMS))).toEqual({
        sources: [],
        furtherReadingIds: [],
      });
    },
  );

  it('returns 8 items, as sources that a message can store, when more match', async () => {
    const pages = Array(4).fill('Give heparin.\n'.repeat(500));
    const index = await buildIndex([{ id: 'pinned', pages }, ...Array(10).fill({ pages })]);

    const { sources } = retrieveSources(
      { text: 'heparin', previousMessages: [], sharedItemId: 'pinned' },
      index,
    );

    expect(new Set(sources.filter(({ kind }) => kind === 'teamItem').map(({ id }) => id)).size).toBe(8);
    expect(messageDataSchema.shape.sources.safeParse(sources).error).toBeUndefined();
  });
});

describe('splitPassages', () => {
  it.each([FILLER, 'word '.repeat(500), '😀'.repeat(2000)])('loses no character of text %#', (text) => {
    expect(
      splitPassages(text)
        .map((passage) => passage.content)
        .join(''),
    ).toBe(text);
  });

  it("gives a table's later rows its heading and header", () => {
    const header = '## Cannulas\n| Weight | Size |\n| --- | --- |\n';

    expect(splitPassages(header + '| 10 kg | 14 Fr |\n'.repeat(80)).at(-1).context).toBe(header);
  });
});
