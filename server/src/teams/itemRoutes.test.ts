import { createSamplePdf } from '@primed/dev/seed/createSamplePdf';
import { ITEM_CHANGES_PAGE_SIZE, MAX_ITEM_BODY_LENGTH, MAX_ITEMS_PER_TEAM } from '@primed/domain';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';
import { JPEG_BYTES, PDF_BYTES } from '../testing/fixtures';
import { setUpTestServer } from '../testing/setUpTestServer';
import { buildItem, createTestTeam, getJson } from './testing/teamFixtures';

const CHECKLIST_ITEMS = [{ id: 'a', text: 'Circuit de-aired', order: 0 }];

const testServer = await setUpTestServer();
let team;

beforeEach(async () => {
  team = await createTestTeam(testServer);
});

const uploadFile = async (content, account = team.admin) => (await account.uploadFile(content)).json().url;
const getChanges = (sinceRevision) =>
  getJson(team.admin, `${team.path}/item-changes?sinceRevision=${sinceRevision}`);

describe('POST /teams/:id/items', () => {
  it.each([
    { kind: 'policy', reviewDueDate: '2027-06-01' },
    { kind: 'checklist', items: CHECKLIST_ITEMS },
  ])('creates a $kind that a member can list', async (fields) => {
    const member = await team.addMember();

    await team.createItem(fields);

    expect(await getJson(member, `${team.path}/items`)).toMatchObject([
      { ...buildItem(fields), teamId: team.id, version: 1, updatedBy: team.admin.user.id },
    ]);
  });

  it.each([
    ['an unknown kind', { kind: 'recipe' }],
    ['a blank title', { title: ' ' }],
    ['NUL in body', { body: '\0' }],
    ['an oversized body', { body: 'a'.repeat(MAX_ITEM_BODY_LENGTH + 1) }],
    ['a lone surrogate in items', { kind: 'checklist', items: [{ id: 'a', text: '\ud83d', order: 0 }] }],
    ['items on a protocol', { items: CHECKLIST_ITEMS }],
    ['reviewDueDate on a schedule', { kind: 'schedule', reviewDueDate: '2027-06-01' }],
    ['a nonexistent reviewDueDate', { reviewDueDate: '2027-02-31' }],
    ['a fileUrl outside /media', { fileUrl: '/teams' }],
    ['updatedAt in year 0', { updatedAt: '0000-01-01T00:00:00Z' }],
    ['a malformed id', { id: '1' }],
  ])('returns 400 for %s', async (_description, fields) => {
    expect((await team.postItem(fields)).statusCode).toBe(400);
  });

  it('returns limit_exceeded above MAX_ITEMS_PER_TEAM', async () => {
    await sql`
      INSERT INTO shared_items (id, team_id, kind, title, body, version, updated_at)
      SELECT gen_random_uuid(), ${team.id}, 'protocol', 'Title', '', 1, now()
      FROM generate_series(1, ${MAX_ITEMS_PER_TEAM})
    `.execute(testServer.database);

    expect((await team.postItem()).json().code).toBe('limit_exceeded');
  });
});

describe('PUT /teams/:id/items/:itemId', () => {
  it('clears an omitted field', async () => {
    const item = await team.createItem({ reviewDueDate: '2027-06-01' });

    expect((await team.putItem(item)).json().reviewDueDate).toBeNull();
  });

  it('returns 400 for a different kind', async () => {
    const item = await team.createItem();

    expect((await team.putItem(item, { kind: 'policy' })).statusCode).toBe(400);
  });
});

describe('attached files', () => {
  it('describes a PDF with text', async () => {
    const page = {
      heading: 'On bypass',
      paragraphs: ['Repeat the ACT every 30 minutes, and record each result.'],
    };
    const pdf = await createSamplePdf('Heparin dosing', [page, page]);

    const item = await team.createItem({ fileUrl: await uploadFile(pdf), fileName: 'Signed.pdf' });

    expect(item).toMatchObject({
      fileName: 'Signed.pdf',
      mimeType: 'application/pdf',
      sizeBytes: pdf.length,
      pageCount: 2,
      pdfTextStatus: 'readable',
    });
  });

  it.each([
    ['corrupt', 'a damaged PDF', PDF_BYTES],
    [null, 'an image', JPEG_BYTES],
  ])('reports pdfTextStatus %s for %s', async (expectedStatus, _description, content) => {
    const item = await team.createItem({ fileUrl: await uploadFile(content) });

    expect(item.pdfTextStatus).toBe(expectedStatus);
  });

  it("rejects another user's private file", async () => {
    const fileUrl = await uploadFile(JPEG_BYTES, await team.addMember());

    expect((await team.postItem({ fileUrl })).json().code).toBe('file_not_found');
  });

  it("lets another admin keep the author's file", async () => {
    const secondAdmin = await team.addAdmin();
    const fileUrl = await uploadFile(JPEG_BYTES);
    const item = await team.createItem({ fileUrl });

    const response = await secondAdmin.sendRequest('PUT', team.getItemPath(item), buildItem({ fileUrl }));

    expect(response.json()).toMatchObject({ version: 2, fileUrl });
  });

  it("ends a member's access to the file of a deleted item", async () => {
    const member = await team.addMember();
    const item = await team.createItem({ fileUrl: await uploadFile(JPEG_BYTES) });

    await team.deleteItem(item);

    expect((await member.sendRequest('GET', item.fileUrl)).statusCode).toBe(404);
  });
});

describe('version history', () => {
  it('lists versions newest first, with author and date', async () => {
    const secondAdmin = await team.addAdmin();
    const item = await team.createItem();
    await secondAdmin.sendRequest('PUT', team.getItemPath(item), buildItem());

    expect(await getJson(team.admin, `${team.getItemPath(item)}/versions`)).toMatchObject([
      { version: 2, updatedByName: secondAdmin.user.displayName },
      { version: 1, updatedByName: team.admin.user.displayName, updatedAt: item.updatedAt },
    ]);
  });

  it('returns an item as it was at an earlier version', async () => {
    const item = await team.createItem();
    await team.putItem(item, { body: 'Edited' });

    expect(await getJson(team.admin, `${team.getItemPath(item)}/versions/1`)).toEqual(item);
  });

  it('restores the content and file of an earlier version as a new version', async () => {
    const fileUrl = await uploadFile(JPEG_BYTES);
    const item = await team.createItem({ kind: 'checklist', items: CHECKLIST_ITEMS, fileUrl });
    await team.putItem(item, { kind: 'checklist', body: 'Edited' });

    const response = await team.admin.sendRequest('POST', `${team.getItemPath(item)}/versions/1/restore`);

    expect(response.json()).toEqual({ ...item, version: 3, updatedAt: expect.any(String) });
  });

  it.each([
    ['not_found', '2'],
    ['invalid_request', '99999999999'],
  ])('returns %s for version %s', async (expectedCode, version) => {
    const item = await team.createItem();

    expect((await getJson(team.admin, `${team.getItemPath(item)}/versions/${version}`)).code).toBe(
      expectedCode,
    );
  });
});

describe('GET /teams/:id/item-changes', () => {
  it('returns nothing at the current revision', async () => {
    await team.createItem();

    expect(await getChanges(1)).toEqual({ items: [], deletedItemIds: [], revision: 1, hasMore: false });
  });

  it('returns only the saves and deletions after sinceRevision', async () => {
    const [editedItem, deletedItem] = await Promise.all([
      team.createItem(),
      team.createItem(),
      team.createItem(),
    ]);
    const savedItem = (await team.putItem(editedItem, { body: 'Edited' })).json();
    await team.deleteItem(deletedItem);

    expect(await getChanges(3)).toEqual({
      items: [savedItem],
      deletedItemIds: [deletedItem.id],
      revision: 5,
      hasMore: false,
    });
  });

  it('continues on the next page, including an item that was edited between pages', async () => {
    await Promise.all(Array.from({ length: ITEM_CHANGES_PAGE_SIZE }, () => team.createItem()));
    await team.createItem({ title: 'Last' });

    const firstPage = await getChanges(0);
    await team.putItem(firstPage.items[0], { title: 'Edited' });
    const secondPage = await getChanges(firstPage.revision);

    expect([firstPage.items.length, firstPage.hasMore]).toEqual([ITEM_CHANGES_PAGE_SIZE, true]);
    expect(secondPage).toMatchObject({ items: [{ title: 'Edited' }, { title: 'Last' }], hasMore: false });
  });

  it('returns conflict when sinceRevision is ahead of the team', async () => {
    expect((await getChanges(1)).code).toBe('conflict');
  });

  it.each(['-1', '1.5', 'abc', '99999999999'])('rejects sinceRevision %s', async (sinceRevision) => {
    expect((await getChanges(sinceRevision)).code).toBe('invalid_request');
  });
});
