import type { SampleItem } from './sampleItem';

export const SAMPLE_CHECKLISTS: SampleItem[] = [
  {
    kind: 'checklist',
    title: 'Pre-bypass checklist',
    versions: [{ ageDays: 14, body: 'Complete before every case, ahead of handing up the lines.' }],
    checklistTexts: [
      'Chart and procedure reviewed',
      'Disposables sterile and in date',
      'Heater-cooler leak tested',
      'Pump occlusions set',
      'Gas supply connected and flowing',
      'Circuit de-aired',
      'Level and bubble sensors armed',
      'Hand crank within reach',
      'Anticoagulation confirmed',
    ],
  },
  {
    kind: 'checklist',
    title: 'Separation from bypass',
    versions: [{ ageDays: 48, body: 'Read aloud with the surgeon and anesthesia.' }],
    checklistTexts: [
      'Rewarming complete',
      'Rhythm stable and pacing available',
      'Blood gas and electrolytes reviewed',
      'Lungs ventilated',
      'Heart de-aired on echo',
      'Vacuum off and shunts closed',
    ],
  },
  {
    kind: 'checklist',
    title: 'ECMO transport',
    versions: [{ ageDays: 85, body: 'Complete before leaving the unit.' }],
    checklistTexts: [
      'Console battery charged',
      'Oxygen cylinder full and flowing',
      'Cannulas secured',
      'Clamps and backup drive packed',
      'Route and elevator cleared',
      'Receiving team ready',
    ],
  },
];
