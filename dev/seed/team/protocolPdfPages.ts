import type { SamplePdfPage } from '../createSamplePdf';

export const HEPARIN_PAGES: SamplePdfPage[] = [
  {
    heading: 'Before bypass',
    paragraphs: [
      'Draw a baseline ACT. Confirm the heparin loading dose with anesthesia: the department standard is 300 to 400 units/kg.',
      'Sample the ACT 3 to 5 minutes after the dose. Start pump suckers only once the target of 480 seconds is confirmed.',
    ],
  },
  {
    heading: 'Monitoring',
    paragraphs: [
      'On bypass, repeat the ACT every 30 minutes. Record each result on the pump record.',
      'Sample more often during rewarming and ultrafiltration.',
    ],
  },
  {
    heading: 'Heparin resistance',
    paragraphs: [
      'If the target is not reached, confirm that the dose was delivered and repeat the test on a second analyzer.',
      'Discuss antithrombin concentrate with the surgeon and anesthesia before starting bypass.',
    ],
  },
  {
    heading: 'Approval',
    paragraphs: [
      'The chief perfusionist and the director of cardiac surgery review this document every year.',
    ],
  },
];

export const OXYGENATOR_PAGES: SamplePdfPage[] = [
  {
    heading: 'Confirm the failure',
    paragraphs: [
      'Suspect oxygenator failure when the arterial PO2 keeps falling at an FiO2 of 100%, or when the pressure drop across the membrane doubles.',
      'Rule out the gas supply first. Check the blender, the vaporizer and the gas line, then connect a separate oxygen cylinder.',
      'Tell the surgeon and call the backup perfusionist. If the heart is beating, consider ventilating and weaning from bypass.',
    ],
  },
  {
    heading: 'Replace the oxygenator',
    paragraphs: [
      '1. Bring the change-out kit from the pump room: a spare oxygenator, 6 tubing clamps, sterile scissors and connectors.',
      '2. Prime the new oxygenator, and cool as the surgeon directs.',
      '3. Stop the pump. Clamp the arterial and venous lines.',
      '4. Double-clamp and cut the inlet and outlet, then connect the new oxygenator.',
      '5. Move the gas and water lines. De-air through the recirculation line.',
      '6. Resume bypass and record the time off pump. The drill target is under 3 minutes.',
    ],
  },
];
