import { isReviewOverdue, SHARED_ITEM_KINDS } from '@primed/domain';
import { setUpTestServer } from '@primed/server/testing/setUpTestServer';
import dayjs from 'dayjs';
import { beforeAll, describe, expect, it } from 'vitest';
import { createSeedAccount } from './seedAccount';
import { seedTeam } from './seedTeam';

const { server, dependencies } = await setUpTestServer();

describe('seedTeam', () => {
  let items;

  beforeAll(async () => {
    const admin = await createSeedAccount(server, dependencies, 'admin@example.test');
    const member = await createSeedAccount(server, dependencies, 'member@example.test');
    await seedTeam(admin, member);
    const [team] = await member.sendRequest('GET', '/teams');
    items = await member.sendRequest('GET', `/teams/${team.id}/items`);
  });

  it('gives the member items of every kind', () => {
    expect(new Set(items.map((item) => item.kind))).toEqual(new Set(SHARED_ITEM_KINDS));
  });

  it('marks every body as a sample', () => {
    expect(items.filter((item) => !item.body.includes('Sample content'))).toEqual([]);
  });

  it('creates one overdue policy', () => {
    const today = dayjs().format('YYYY-MM-DD');

    expect(items.filter((item) => isReviewOverdue(item.reviewDueDate, today))).toMatchObject([
      { kind: 'policy' },
    ]);
  });

  it('attaches PDFs that the assistant can read', () => {
    expect(items.filter((item) => item.fileUrl)).toMatchObject([
      { title: 'Heparin dosing', pageCount: 4, pdfTextStatus: 'readable' },
      { title: 'Oxygenator change-out', pageCount: 2, pdfTextStatus: 'readable' },
    ]);
  });
});
