export const GUIDELINE_SOURCE = {
  citationIndex: 2,
  kind: 'guideline',
  id: 'sts-anticoagulation-2018',
  title: 'Anticoagulation during CPB',
  passage: 'Keeping activated clotting time over 480 seconds is reasonable.',
};

export const TEAM_SOURCE = {
  citationIndex: 5,
  kind: 'teamItem',
  id: '00000000-0000-4000-8000-000000000002',
  teamId: '00000000-0000-4000-8000-000000000003',
  title: 'Heparin dosing',
  passage: 'Repeat the test every 30 minutes.',
  version: 4,
  pageNumber: 2,
};

export function buildAnswer(overrides = {}) {
  return {
    chatId: '00000000-0000-4000-8000-000000000001',
    role: 'assistant',
    text: '**Repeat every 30 min** [5].\n\n- Keep it >480 s [2]',
    imageUrls: [],
    status: 'done',
    finishReason: 'complete',
    failureCode: null,
    sources: [GUIDELINE_SOURCE, TEAM_SOURCE],
    furtherReadingIds: [],
    createdAt: '2026-07-01T12:00:00.000Z',
    ...overrides,
  };
}
