import { randomUUID } from 'node:crypto';
import { MAX_ITEM_BODY_LENGTH, sharedItemContentSchema } from '@primed/domain';
import { describe, expect, it } from 'vitest';
import { listPendingItemIds, listRejectedItemEdits } from '../../database/itemEdits';
import { convertFormToContent, createItemForm, itemFormSchema, splitPastedSteps } from './itemForm';
import { saveItemForm } from './saveItemForm';
import { openTeamDatabase } from './testing/openTeamDatabase';
import { buildChecklist, buildItem, storeDraft, TEAM_ID } from './testing/sampleItems';

function buildForm(kind, overrides = {}) {
  return { ...createItemForm(kind, null, randomUUID), title: 'Title', ...overrides };
}

function buildSteps(texts) {
  return texts.map((text, index) => ({ stepId: `step${index}`, text }));
}

describe('convertFormToContent', () => {
  it.each([
    buildItem({ reviewDueDate: '2027-03-01', fileUrl: `/media/${randomUUID()}`, fileName: 'Signed.pdf' }),
    buildChecklist('Prime', 'De-air'),
    buildItem({ kind: 'equipment', body: 'Before\n\n| Item |\n| --- |\n| Clamps |\n\nAfter' }),
    buildItem({ kind: 'schedule', body: 'See the whiteboard.' }),
  ])('returns the content of an unedited $kind', (item) => {
    const form = createItemForm(item.kind, item, randomUUID);

    expect(convertFormToContent(form)).toEqual(sharedItemContentSchema.parse(item));
  });

  it('numbers the steps after leaving out blank ones', () => {
    const form = buildForm('checklist', { steps: buildSteps([' ', 'Prime']) });

    expect(convertFormToContent(form).items).toEqual([{ id: 'step1', text: 'Prime', order: 0 }]);
  });
});

describe('itemFormSchema', () => {
  it.each([
    ['a blank title', buildForm('policy', { title: ' ' }), 'title'],
    ['a body over the limit', buildForm('policy', { text: 'a'.repeat(MAX_ITEM_BODY_LENGTH + 1) }), 'text'],
    ['a checklist without a step', buildForm('checklist'), 'steps.0.text'],
    [
      'a step over the limit',
      buildForm('checklist', { steps: buildSteps(['a', 'a'.repeat(501)]) }),
      'steps.1.text',
    ],
    ['too many steps', buildForm('checklist', { steps: buildSteps(Array(201).fill('a')) }), 'steps'],
  ])('rejects %s', (_name, form, expectedPath) => {
    const { error } = itemFormSchema.safeParse(form);

    expect(error.issues.map((issue) => issue.path.join('.'))).toEqual([expectedPath]);
  });

  it('does not count a blank step toward the limit', () => {
    const form = buildForm('checklist', { steps: buildSteps([...Array(200).fill('a'), '']) });

    expect(itemFormSchema.safeParse(form).success).toBe(true);
  });

  it('removes invisible characters that the server cannot store', () => {
    const form = itemFormSchema.parse(buildForm('policy', { title: 'On\0 call', text: 'Rest\uD800' }));

    expect(convertFormToContent(form)).toMatchObject({ title: 'On call', body: 'Rest' });
  });
});

describe('splitPastedSteps', () => {
  it('removes list markers but not leading numbers', () => {
    expect(splitPastedSteps('1. Prime\r\n\n• De-air\n2.4 L/min\n-20 mmHg')).toEqual([
      'Prime',
      'De-air',
      '2.4 L/min',
      '-20 mmHg',
    ]);
  });
});

describe('saveItemForm', () => {
  const item = buildItem();
  const save = { teamId: TEAM_ID, itemId: item.id, unusedId: randomUUID(), form: buildForm('protocol') };

  it('keeps the id of an existing item', async () => {
    const database = await openTeamDatabase([item]);

    await database.runTransaction((transaction) => saveItemForm(transaction, save));

    expect(await listPendingItemIds(database)).toEqual([item.id]);
  });

  it('replaces the draft of a deleted item with a save under a new id', async () => {
    const database = await openTeamDatabase([]);
    await storeDraft(database, item, 'not_found');

    await database.runTransaction((transaction) => saveItemForm(transaction, save));

    expect(await listPendingItemIds(database)).toEqual([save.unusedId]);
    expect(await listRejectedItemEdits(database)).toEqual([]);
  });
});
