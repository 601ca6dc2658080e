import { randomUUID } from 'node:crypto';
import type { Invite, Team } from '@primed/domain';
import dayjs, { type Dayjs } from 'dayjs';
import { createSamplePdf } from './createSamplePdf';
import type { SeedAccount } from './seedAccount';
import { SAMPLE_CHECKLISTS } from './team/checklists';
import { SAMPLE_PROTOCOLS } from './team/protocols';
import { SAMPLE_REFERENCES } from './team/references';
import type { SampleItem } from './team/sampleItem';
import { buildSampleSchedules } from './team/schedules';

const SAMPLE_NOTICE = '_Sample content, not for clinical use._';

export async function seedTeam(admin: SeedAccount, member: SeedAccount): Promise<void> {
  const team = await admin.sendRequest<Team>('POST', '/teams', { name: 'Riverside Heart' });
  const { code } = await admin.sendRequest<Invite>('POST', `/teams/${team.id}/invites`);
  await member.sendRequest('POST', '/invites/join', { code });

  const now = dayjs();
  const samples = [
    ...SAMPLE_PROTOCOLS,
    ...SAMPLE_REFERENCES,
    ...SAMPLE_CHECKLISTS,
    ...buildSampleSchedules(now),
  ];
  await Promise.all(samples.map((sample) => seedItem(admin, team.id, sample, now)));
}

async function seedItem(admin: SeedAccount, teamId: string, sample: SampleItem, now: Dayjs): Promise<void> {
  const { kind, title, pdf, reviewDueInDays } = sample;
  const fields = {
    id: randomUUID(),
    kind,
    title,
    items: sample.checklistTexts?.map((text, order) => ({ id: randomUUID(), text, order })),
    fileUrl: pdf && (await admin.uploadFile(await createSamplePdf(title, pdf.pages))),
    fileName: pdf?.fileName,
    reviewDueDate:
      reviewDueInDays === undefined ? null : now.add(reviewDueInDays, 'day').format('YYYY-MM-DD'),
  };
  for (const [index, { ageDays, body }] of sample.versions.entries()) {
    const payload = {
      ...fields,
      body: `${body}\n\n${SAMPLE_NOTICE}`.trim(),
      updatedAt: now.subtract(ageDays, 'day').toISOString(),
    };
    if (index === 0) {
      await admin.sendRequest('POST', `/teams/${teamId}/items`, payload);
    } else {
      await admin.sendRequest('PUT', `/teams/${teamId}/items/${fields.id}`, payload);
    }
  }
}
