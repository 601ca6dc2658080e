import { HEPARIN_PAGES, OXYGENATOR_PAGES } from './protocolPdfPages';
import type { SampleItem } from './sampleItem';

const HEPARIN_VERSION_4 = `## Before bypass

1. Draw a baseline ACT.
2. Confirm the loading dose with anesthesia.
3. Start pump suckers only once the target ACT is confirmed.

## On bypass

Keep the ACT above **480 seconds**.

Repeat the ACT every 30 minutes. Record each result on the pump record.`;
const HEPARIN_VERSION_3 = HEPARIN_VERSION_4.replace('30 minutes', '45 minutes');
const HEPARIN_VERSION_2 = HEPARIN_VERSION_3.replace(' Record each result on the pump record.', '');
const HEPARIN_VERSION_1 = HEPARIN_VERSION_2.replace(' with anesthesia', '');

const AIR_EMBOLISM = `## Immediately

1. **Stop the pump** and clamp the arterial and venous lines.
2. Tell the surgeon and anesthesia, and call the backup perfusionist.
3. Ask for steep Trendelenburg and 100% oxygen.

## Clear the air

1. Find and correct the source.
2. De-air the circuit through the recirculation line.
3. Prepare for retrograde cerebral perfusion at the surgeon's direction.

## Afterward

Keep the circuit and file an incident report the same day.`;

const PROTAMINE = `## Before the dose

- The surgeon asks for protamine, and anesthesia and perfusion each repeat the request aloud.
- Turn **all pump suckers off** before the test dose.
- Base the dose on the heparin titration result.

## After the dose

- Watch for hypotension and a rise in pulmonary artery pressure.
- Repeat the ACT after 5 minutes and compare it with the baseline.
- Keep the circuit primed until the chest is closed.`;

const VACUUM_DRAINAGE = `## Setup

Use vacuum-assisted venous drainage (VAVD) only with a hard-shell reservoir, a dedicated regulator and a pressure relief valve.

## On bypass

1. Start on gravity drainage.
2. Begin the vacuum at -20 mmHg and do not go beyond **-40 mmHg**.
3. Report any air in the venous line to the surgeon.
4. Open the reservoir to the atmosphere before stopping the pump.`;

const ECMO_WEANING = `## Readiness

- Pulsatile arterial waveform for at least 24 hours
- Mean arterial pressure above 60 mmHg on low-dose support
- Falling lactate and adequate gas exchange

## Trial

1. Confirm anticoagulation with the intensivist.
2. Reduce flow in steps of 0.5 L/min, to no less than 1.5 L/min.
3. Assess both ventricles by echo at each step.
4. Return to the previous flow if pressure falls.

**Never turn off the sweep gas on VA ECMO.**`;

export const SAMPLE_PROTOCOLS: SampleItem[] = [
  {
    kind: 'protocol',
    title: 'Heparin dosing',
    versions: [
      { ageDays: 210, body: HEPARIN_VERSION_1 },
      { ageDays: 124, body: HEPARIN_VERSION_2 },
      { ageDays: 45, body: HEPARIN_VERSION_3 },
      { ageDays: 0, body: HEPARIN_VERSION_4 },
    ],
    pdf: { fileName: 'Signed protocol.pdf', pages: HEPARIN_PAGES },
    reviewDueInDays: 365,
  },
  {
    kind: 'protocol',
    title: 'Massive air embolism',
    versions: [
      { ageDays: 190, body: AIR_EMBOLISM.replace(', and call the backup perfusionist', '') },
      { ageDays: 27, body: AIR_EMBOLISM },
    ],
    reviewDueInDays: 338,
  },
  {
    kind: 'protocol',
    title: 'Oxygenator change-out',
    versions: [{ ageDays: 39, body: '' }],
    pdf: { fileName: 'Oxygenator change-out.pdf', pages: OXYGENATOR_PAGES },
  },
  { kind: 'protocol', title: 'Protamine reversal', versions: [{ ageDays: 67, body: PROTAMINE }] },
  {
    kind: 'protocol',
    title: 'Vacuum-assisted drainage',
    versions: [{ ageDays: 79, body: VACUUM_DRAINAGE }],
  },
  {
    kind: 'protocol',
    title: 'Weaning from VA ECMO',
    versions: [
      { ageDays: 201, body: ECMO_WEANING.replace('both ventricles', 'the left ventricle') },
      { ageDays: 122, body: ECMO_WEANING },
    ],
    reviewDueInDays: 243,
  },
];
