import { describe, expect, it } from 'vitest';
import { toSpokenText } from './spokenText';

describe('toSpokenText', () => {
  it.each([
    ['32~34 °C for 20~30 min', '32 to 34 degrees Celsius for 20 to 30 minutes.'],
    ['50-80 mmHg', '50 to 80 millimeters of mercury.'],
    ['7.35 – 7.45', '7.35 to 7.45.'],
    ['20%–30%', '20 percent to 30 percent.'],
    ['28°C–32°C', '28 degrees Celsius to 32 degrees Celsius.'],
    ['pH = 7.35 – 7.45', 'pH equals 7.35 to 7.45.'],
  ])('reads the range in %j', (text, expected) => {
    expect(toSpokenText(text)).toBe(expected);
  });

  it.each([
    ['ACT <target and MAP >60', 'A C T less than target and M A P greater than 60.'],
    ['≥480 s', 'greater than or equal to 480 seconds.'],
    ['<=10', 'less than or equal to 10.'],
    ['> 60', 'greater than 60.'],
    ['2.4*1.9*1000', '2.4 times 1.9 times 1000.'],
    ['~5 L', 'about 5 liters.'],
    ['37 ± 0.5', '37 plus or minus 0.5.'],
    ['-20 to -40 mm Hg', 'minus 20 to minus 40 millimeters of mercury.'],
    ['below −40', 'below minus 40.'],
    ['gradient = outlet - inlet', 'gradient equals outlet minus inlet.'],
    ['37 - 27 = 10', '37 minus 27 equals 10.'],
    ['4:1 blood', '4 to 1 blood.'],
    ['a 1:10 dilution', 'a 1 to 10 dilution.'],
    ['100 × 10⁹/L', '100 times 10 to the power of 9 per liter.'],
    ['2**3', '2 to the power of 3.'],
    ['height^0.725', 'height to the power of 0.725.'],
    ['10^9', '10 to the power of 9.'],
  ])('reads the operators in %j', (text, expected) => {
    expect(toSpokenText(text)).toBe(expected);
  });

  it.each([
    ['2.4 L/min/m²', '2.4 liters per minute per square meter.'],
    ['2.4 L·min⁻¹·m⁻²', '2.4 liters per minute per square meter.'],
    ['300 U/kg', '300 units per kilogram.'],
    ['1 mg/100 U', '1 milligram per 100 units.'],
    ['0.1 µg/kg/min', '0.1 micrograms per kilogram per minute.'],
    ['10,000 IU', '10,000 international units.'],
    ['Flow (mL/min)', 'Flow (milliliters per minute).'],
    ['SvO₂ 70%', 'S V O 2 70 percent.'],
  ])('reads the units in %j', (text, expected) => {
    expect(toSpokenText(text)).toBe(expected);
  });

  it.each([
    'Use alpha-stat.',
    'A 3/8 line.',
    'See 2 guidelines.',
    'Starts at 07:30.',
    'Starts at 7:30 am.',
    'Revised 2026-03-01.',
    'STS/SCA.',
    'Since the 1990s.',
    'Wait 1½ hours.',
  ])('leaves %j unchanged', (text) => {
    expect(toSpokenText(text)).toBe(text);
  });

  it('reads each list item as a sentence without its marker', () => {
    expect(toSpokenText('Check:\n\n- 2 clamps\n• Gas line')).toBe('Check: 2 clamps. Gas line.');
  });
});
