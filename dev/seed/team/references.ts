import { formatTable, type SampleItem } from './sampleItem';

const ON_CALL_RESPONSE = `## Response times

- Answer a call within **10 minutes**.
- Be in the hospital within **30 minutes**.
- Second call comes in whenever first call starts a case.

## Rest

After 16 hours on duty, hand over and take at least 8 hours of rest. Record swaps on the call schedule.`;

const HEATER_COOLER_CLEANING = `## Routine

- Fill units with filtered water only.
- Disinfect on the manufacturer's schedule and sign the log on the unit.
- Point the exhaust away from the surgical field.

## Traceability

Enter the unit number on every pump record. Take a unit with cloudy water out of service and tell infection prevention.`;

const INCIDENT_REPORTING = `Report every equipment failure and near miss before the end of the shift. Reports are for learning, never for blame.

1. Keep the disposable and its packaging.
2. Tag the device and send it to biomedical engineering.
3. Tell the chief perfusionist.`;

const HARDWARE = formatTable(
  ['Equipment', 'Location', 'Status'],
  [
    ['Heart-lung machine 1', 'Room 3', 'In service'],
    ['Heart-lung machine 2', 'Room 4', 'In service'],
    ['Heart-lung machine 3', 'Pump room', 'Backup'],
    ['ECMO console', 'Cardiac ICU', 'Primed'],
    ['Balloon pump', 'Cath lab', 'In service'],
    ['Heater-cooler 2', 'Biomed', 'In repair'],
  ],
);

const ECMO_CART = formatTable(
  ['Item', 'Quantity'],
  [
    ['Arterial cannulas, 15 to 21 Fr', '2 of each'],
    ['Venous cannulas, 21 to 25 Fr', '2 of each'],
    ['Distal perfusion sheath, 6 Fr', '2'],
    ['Dilator and guidewire kit', '3'],
    ['Sterile tubing clamps', '8'],
    ['Full oxygen cylinder', '1'],
  ],
);

const DEL_NIDO = `## How we deliver it

- One part blood to four parts crystalloid, at 8 to 12 °C
- Induction with 20 mL/kg, up to 1,000 mL
- Call out the ischemic time at 60 minutes, and ask about redosing

Pharmacy stocks the bags in the pump room refrigerator.`;

const GOAL_DIRECTED_PERFUSION = `Low oxygen delivery on bypass is associated with acute kidney injury. Our adult targets:

${formatTable(
  ['Measure', 'Target'],
  [
    ['Indexed oxygen delivery (DO₂i)', 'Above 280 mL/min/m²'],
    ['Venous saturation', 'Above 70%'],
    ['Mean arterial pressure', '60 to 80 mmHg'],
  ],
)}

When delivery is low, raise pump flow first, then review the hematocrit.`;

const REWARMING = `- Keep the arterial outlet temperature at or below **37 °C**.
- Keep the gradient between arterial outlet and venous inflow within 10 °C.
- Above 30 °C, keep that gradient within 4 °C and rewarm no faster than 0.5 °C per minute.`;

export const SAMPLE_REFERENCES: SampleItem[] = [
  {
    kind: 'policy',
    title: 'On-call response',
    versions: [{ ageDays: 54, body: ON_CALL_RESPONSE }],
    reviewDueInDays: 311,
  },
  {
    kind: 'policy',
    title: 'Heater-cooler cleaning',
    versions: [{ ageDays: 194, body: HEATER_COOLER_CLEANING }],
    reviewDueInDays: -12,
  },
  { kind: 'policy', title: 'Incident reporting', versions: [{ ageDays: 96, body: INCIDENT_REPORTING }] },
  { kind: 'equipment', title: 'Pumps and consoles', versions: [{ ageDays: 6, body: HARDWARE }] },
  { kind: 'equipment', title: 'ECMO cart', versions: [{ ageDays: 33, body: ECMO_CART }] },
  { kind: 'knowledge', title: 'Del Nido cardioplegia', versions: [{ ageDays: 18, body: DEL_NIDO }] },
  {
    kind: 'knowledge',
    title: 'Goal-directed perfusion',
    versions: [{ ageDays: 61, body: GOAL_DIRECTED_PERFUSION }],
  },
  { kind: 'knowledge', title: 'Rewarming limits', versions: [{ ageDays: 108, body: REWARMING }] },
];
