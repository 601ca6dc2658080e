import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { createSamplePdf } from './createSamplePdf';
import type { SeedAccount, SeedRecord } from './seedAccount';

type SampleNote = [title: string, ageInDays: number, html: string];

interface SampleFolder {
  name: string;
  notes: SampleNote[];
  subfolders?: SampleFolder[];
}

const ROOT_NOTES: SampleNote[] = [
  [
    'Surgeon preferences',
    0,
    '<p>Likes the vent on before the clamp. Call out cardioplegia time <strong>every 15 minutes</strong>.</p>' +
      `<h2>Valve cases</h2>${formatList(['Bicaval cannulation for mitrals', 'Flood the field with carbon dioxide'])}`,
  ],
  [
    'Call bag',
    9,
    formatChecklist({
      'Tubing clamps and shears': true,
      Flashlight: true,
      'Spare connectors': false,
      'Badge and pager': false,
    }),
  ],
];

const NEONATAL_FOLDER: SampleFolder = {
  name: 'Neonatal',
  notes: [
    ['Blood prime', 12, '<p>Call the blood bank early, and run a gas on the prime before cannulation.</p>'],
    ['Neonatal cart', 30, '<p>Quarter-inch packs are in the second drawer. Restock after every run.</p>'],
  ],
};

const CIRCUITS_FOLDER: SampleFolder = {
  name: 'Circuits',
  subfolders: [NEONATAL_FOLDER],
  notes: [
    [
      'Oxygenator change drill',
      6,
      formatList(['Assign roles first', 'Primed spare at the bedside', 'Time each attempt']),
    ],
    ['Pre-primed circuit', 21, '<p>Label it with the date, the time and your initials.</p>'],
  ],
};

const SAMPLE_FOLDERS: SampleFolder[] = [
  {
    name: 'ECMO',
    subfolders: [CIRCUITS_FOLDER],
    notes: [
      ['Shift handoff', 1, formatList(['Flow, speed and sweep', 'Pressure trends', 'Cannula position'])],
      [
        'Transport',
        15,
        formatChecklist({ 'Full oxygen tank': true, 'Batteries charged': false, 'Hand crank': false }),
      ],
      [
        'Journal club',
        26,
        '<p>Next topic: anticoagulation monitoring. Start at <a href="https://www.elso.org">elso.org</a>.</p>',
      ],
    ],
  },
  {
    name: 'Board review',
    notes: [
      [
        'Alpha-stat and pH-stat',
        3,
        '<p><strong>Alpha-stat</strong> reads gases at 37 °C. <strong>pH-stat</strong> corrects them to the patient’s temperature.</p>',
      ],
      [
        'Oxygen delivery',
        8,
        '<p>DO₂ = flow × CaO₂ × 10. Follow the trend together with SvO₂ and lactate.</p>',
      ],
      [
        'Cardioplegia solutions',
        18,
        '<p>Compare del Nido, Buckberg and HTK by composition and redosing interval.</p>',
      ],
    ],
  },
];

export async function seedNotes(account: SeedAccount): Promise<void> {
  await account.pushRecords([
    ...ROOT_NOTES.map((note) => buildNoteRecord(note, null)),
    ...SAMPLE_FOLDERS.flatMap((folder) => buildFolderRecords(folder, null, 0)),
    await uploadManual(account),
  ]);
}

function buildFolderRecords(folder: SampleFolder, parentId: string | null, depth: number): SeedRecord[] {
  const { name, notes, subfolders = [] } = folder;
  const id = randomUUID();
  return [
    { type: 'folder', id, data: { name, parentId, depth } },
    ...notes.map((note) => buildNoteRecord(note, id)),
    ...subfolders.flatMap((subfolder) => buildFolderRecords(subfolder, id, depth + 1)),
  ];
}

function buildNoteRecord([title, ageInDays, html]: SampleNote, folderId: string | null): SeedRecord {
  return { type: 'note', updatedAt: getPastTime(ageInDays), data: { kind: 'note', folderId, title, html } };
}

async function uploadManual(account: SeedAccount): Promise<SeedRecord> {
  const title = 'Oxygenator manual';
  const content = await createSamplePdf(title, [
    {
      heading: 'Setup',
      paragraphs: [
        'Inspect the package and the device.',
        'Test the heat exchanger for leaks before priming.',
      ],
    },
    { heading: 'Priming', paragraphs: ['Recirculate until no air is visible, then check every connection.'] },
  ]);
  const file = {
    fileUrl: await account.uploadFile(content),
    mimeType: 'application/pdf',
    sizeBytes: content.length,
  };
  return { type: 'note', updatedAt: getPastTime(4), data: { kind: 'document', title, ...file } };
}

function getPastTime(ageInDays: number): string {
  return dayjs().subtract(ageInDays, 'day').toISOString();
}

function formatList(items: string[]): string {
  return `<ul>${items.map((item) => `<li><p>${item}</p></li>`).join('')}</ul>`;
}

function formatChecklist(checkedByText: Record<string, boolean>): string {
  const items = Object.entries(checkedByText).map(
    ([text, isChecked]) => `<li data-type="taskItem" data-checked="${isChecked}"><p>${text}</p></li>`,
  );
  return `<ul data-type="taskList">${items.join('')}</ul>`;
}
