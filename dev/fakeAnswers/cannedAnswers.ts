// Model-written sample text, not reviewed by a clinician.

/** `text` is used only if a guideline in the prompt contains `evidence`, whose marker then replaces `[#]`. */
export interface CannedStatement {
  text: string;
  evidence: string;
}

export interface ChipAnswer {
  /** The vocabulary concepts that the question must all have. */
  termNames: string[];
  conclusion: CannedStatement;
  table?: { header: string; rows: CannedStatement[] };
  bullets: CannedStatement[];
  uncertainty: string;
}

interface TopicOverview {
  /** The vocabulary concepts of which the question must have one. The first is the topic itself. */
  termNames: string[];
  conclusion: string;
  bullets: string[];
}

export const CHIP_ANSWERS: ChipAnswer[] = [
  {
    termNames: ['act', 'target'],
    conclusion: {
      text: '**Keep the ACT above 480 seconds** during bypass. [#]',
      evidence: 'over 480 seconds',
    },
    bullets: [
      {
        text: 'The test is imprecise, so the right target depends on the device (STS/SCA/AmSECT 2018). [#]',
        evidence: 'depends on the device',
      },
    ],
    uncertainty: 'The evidence for an exact threshold is limited.',
  },
  {
    termNames: ['vv', 'indication'],
    conclusion: {
      text: '**Consider VV ECMO when gas exchange fails despite optimal care**, including a trial of proning (ELSO 2021). [#]',
      evidence: 'despite optimal medical care',
    },
    bullets: [
      { text: '**Hypoxemia:** PaO₂/FiO₂ stays under 80 mmHg. [#]', evidence: 'under 80 mmHg' },
      {
        text: '**Hypercapnia:** pH under 7.25 at 35 breaths/min and a plateau pressure of at most 30 cmH₂O. [#]',
        evidence: 'pH under 7.25',
      },
      {
        text: '**Lung transplant:** as a bridge, or for primary graft dysfunction. [#]',
        evidence: 'awaiting a lung transplant',
      },
      {
        text: '**Relative contraindication:** over 7 days of ventilation at a plateau above 30 cmH₂O and FiO₂ above 90%. [#]',
        evidence: 'longer than 7 days',
      },
    ],
    uncertainty: 'Selection varies between centers, and this list is not complete.',
  },
  {
    termNames: ['rewarming'],
    conclusion: {
      text: '**Rewarm no faster than 0.5 °C/min** once the arterial outlet reaches 30 °C (STS/SCA/AmSECT 2015). [#]',
      evidence: '0.5 °C/min',
    },
    table: {
      header: '| Outlet | Max gradient | Max rate |\n| --- | --- | --- |',
      rows: [
        { text: '| Below 30 °C | 10 °C [#] | – |', evidence: 'still below 30 °C' },
        { text: '| From 30 °C | 4 °C [#] | 0.5 °C/min |', evidence: 'at most 4 °C' },
      ],
    },
    bullets: [
      {
        text: 'The gradient is the difference between arterial outlet and venous inlet. Limiting it keeps gas in solution. [#]',
        evidence: 'come out of solution',
      },
      {
        text: 'Keep the outlet **below 37 °C** so the brain is not overheated. [#]',
        evidence: 'stay below 37 °C',
      },
      {
        text: 'Assume that blood reaching the brain is warmer than the outlet reads. [#]',
        evidence: 'presumed warmer',
      },
    ],
    uncertainty: 'These limits are for adults, and the evidence behind them is limited.',
  },
  {
    termNames: ['kidney', 'protection'],
    conclusion: {
      text: '**Perfuse to an oxygen delivery goal** to lower the risk of kidney injury (STS/SCA/AmSECT 2023). [#]',
      evidence: 'oxygen delivery goal',
    },
    bullets: [
      {
        text: '**Recommended:** keep the perfusion temperature from exceeding 37 °C. [#]',
        evidence: 'exceeding 37 °C',
      },
      { text: '**Reasonable:** KDIGO kidney care for adults at high risk. [#]', evidence: 'KDIGO' },
      { text: '**Might be reasonable:** a minimally invasive circuit. [#]', evidence: 'minimally invasive' },
      {
        text: '**Not recommended:** mannitol, or dopamine on its own. [#]',
        evidence: 'mannitol is not recommended',
      },
    ],
    uncertainty: 'The strength of the evidence differs between these measures.',
  },
];

/** The more specific topics come first. */
export const TOPIC_OVERVIEWS: TopicOverview[] = [
  {
    termNames: ['circulatory arrest', 'acp', 'rcp'],
    conclusion: '**Circulatory arrest relies on hypothermia and cerebral perfusion** to protect the brain.',
    bullets: [
      'Cooling lowers metabolic demand, and even cooling takes time.',
      'Antegrade or retrograde cerebral perfusion extends the tolerated arrest.',
      'Target temperatures and time limits vary between centers.',
    ],
  },
  {
    termNames: ['myocardial protection'],
    conclusion: '**Myocardial protection combines diastolic arrest, cooling and an empty heart.**',
    bullets: [
      '**Blood cardioplegia** is repeated at short intervals.',
      '**del Nido** and **HTK** give a longer arrest from one dose.',
      'Retrograde delivery helps in aortic regurgitation, but protects the right ventricle less well.',
      'No solution has proved best for every operation.',
    ],
  },
  {
    termNames: ['blood gas', 'co2', 'pao2', 'acidosis', 'sweep'],
    conclusion:
      '**Alpha-stat is usual for adults at moderate hypothermia**, and pH-stat for deep cooling in children.',
    bullets: [
      '**Alpha-stat** reads gases uncorrected for temperature and preserves cerebral autoregulation.',
      '**pH-stat** adds CO₂, which raises cerebral blood flow and evens out cooling.',
      'Sweep gas sets PaCO₂, and the blender sets PaO₂.',
      'Practice varies for deep hypothermia in adults.',
    ],
  },
  {
    termNames: ['cannula'],
    conclusion: '**Choose the site for the operation, and the cannula size for the target flow.**',
    bullets: [
      'The ascending aorta and right atrium are the usual central sites.',
      'Axillary cannulation allows antegrade cerebral perfusion.',
      'Femoral cannulation is quick, but risks limb ischemia.',
      'Pressure-flow curves differ between manufacturers.',
    ],
  },
  {
    termNames: ['anticoagulation', 'protamine', 'hit'],
    conclusion:
      '**Heparin is the standard anticoagulant for extracorporeal circuits**, and protamine reverses it.',
    bullets: [
      'Heparin acts through antithrombin, so a deficiency blunts the response.',
      'Bivalirudin is the usual alternative.',
      'Tests and targets vary between devices and centers.',
    ],
  },
  {
    termNames: ['mcs'],
    conclusion: '**Match the device to the failing ventricle and to the need for gas exchange.**',
    bullets: [
      'An **IABP** lowers afterload and raises diastolic pressure.',
      'A **microaxial pump** or **LVAD** unloads the left ventricle directly.',
      '**VA ECMO** supports heart and lungs, but raises afterload.',
      'Evidence that compares the devices is limited.',
    ],
  },
  {
    termNames: ['ecmo'],
    conclusion: '**VV ECMO supports the lungs, and VA ECMO supports both heart and lungs.**',
    bullets: [
      'Blood flow mainly sets oxygenation, and sweep gas sets CO₂ removal.',
      'Femoral VA ECMO risks limb ischemia, LV distension and differential hypoxemia.',
      'Targets and weaning practice vary between centers.',
    ],
  },
  {
    termNames: ['cpb'],
    conclusion: '**Cardiopulmonary bypass takes over circulation and gas exchange** during cardiac surgery.',
    bullets: [
      'Venous blood drains to a reservoir, and returns through the pump, oxygenator and filter.',
      'Oxygen delivery, venous saturation and lactate show whether flow is adequate.',
      'The best pressure and flow targets are still debated.',
    ],
  },
];

export const REFUSAL = `**I can’t direct an emergency or the care of a specific patient.**

- Follow your institution’s protocol, and involve the responsible physician.
- I can explain the general principles, or what a guideline says.`;

export const DEVELOPMENT_NOTICE =
  'I’m the development assistant, with sample answers on perfusion topics only. To connect a model, set ' +
  '`ASSISTANT_BASE_URL`, `ASSISTANT_MODEL` and `ASSISTANT_API_KEY`, then restart the server.';
