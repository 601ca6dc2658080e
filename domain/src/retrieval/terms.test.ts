import { describe, expect, it } from 'vitest';
import { createDictionary } from './dictionary';
import { parseTerms } from './terms';
import { GENERAL_CONCEPTS, PERFUSION_CONCEPTS } from './vocabulary';
import { splitWords } from './words';

const listNames = (text) => parseTerms(splitWords(text)).map((term) => term.name);

describe('parseTerms', () => {
  it.each([
    ['act', 'Activated clotting times'],
    ['SvO₂', 'mixed venous saturation'],
    ['haemolysis', 'hemolysis'],
    ['heparinisation', 'heparin'],
    ['oedema in litres', 'edema in liters'],
    ['x-clamp', 'crossclamp'],
    ['re-warming', 'rewarm'],
    ['low AT', 'low antithrombin'],
    ['four to one', '4:1'],
    ['Jehovah’s Witness', 'JW'],
  ])('gives "%s" the terms of "%s"', (text, equivalentText) => {
    expect(listNames(text)).toEqual(listNames(equivalentText));
  });

  it('distinguishes oxygenator from oxygen', () => {
    expect(listNames('oxygenators and oxygen')).toEqual(['oxygenator', 'oxygen']);
  });
});

describe('the vocabulary', () => {
  const concepts = (PERFUSION_CONCEPTS + GENERAL_CONCEPTS)
    .split('\n')
    .filter(Boolean)
    .map((line) => line.split(' > ').map((list) => list.split(', ')));

  it('maps every form to its own concept', () => {
    const conflictingForms = concepts.flatMap(([forms]) =>
      forms.filter((form) => listNames(form).join() !== forms[0]),
    );

    expect(conflictingForms).toEqual([]);
  });

  it('defines every broader concept', () => {
    const broaderNames = concepts.flatMap(([, names = []]) => names);

    expect(broaderNames.filter((name) => listNames(name).join() !== name)).toEqual([]);
  });
});

describe('correctWords', () => {
  it.each([
    ['hepairn', 'heparin'],
    ['cardioplejia', 'cardioplegia'],
    ['bypas', 'bypass'],
    ['vvecmo', 'vv ecmo'],
    ['flood', 'flood'],
    ['hypercalcemia', 'hypercalcemia'],
    ['a V.A.V.D. limit', 'a vavd limit'],
    ['S V O two', 'svo2'],
    ['angio max dose', 'angiomax dose'],
    ['do a trial off', 'do a trial off'],
  ])('converts "%s" to "%s"', (text, expectedText) => {
    expect(createDictionary().correctWords(splitWords(text)).join(' ')).toBe(expectedText);
  });
});
