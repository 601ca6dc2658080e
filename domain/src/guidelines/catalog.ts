import { z } from 'zod';
import catalog from './guidelines.json' with { type: 'json' };

export const GUIDELINE_TOPICS = [
  'cpb',
  'ecmo',
  'cannulation',
  'anticoagulation',
  'myocardial-protection',
  'blood-gas',
  'circulatory-arrest',
  'mechanical-support',
] as const;
export type GuidelineTopic = (typeof GUIDELINE_TOPICS)[number];

export const GUIDELINE_SOCIETIES = [
  'AmSECT',
  'STS',
  'ELSO',
  'EACTS',
  'SCA',
  'AATS',
  'EACTAIC',
  'EBCP',
  'SABM',
] as const;
export type GuidelineSociety = (typeof GUIDELINE_SOCIETIES)[number];

const keyPointSchema = z.object({
  /** A model-written paraphrase that no clinician has reviewed. */
  text: z.string().min(1),
  grade: z.string().nullable(),
  /** What `text` was read from. */
  basis: z.enum(['guideline text', 'guideline abstract', 'published summary']),
});
export type GuidelineKeyPoint = z.infer<typeof keyPointSchema>;

const guidelineSchema = z.object({
  id: z.string().min(1).max(100),
  societies: z.array(z.enum(GUIDELINE_SOCIETIES)).min(1),
  year: z.int(),
  title: z.string().min(1).max(400),
  /** An abbreviation of `title` for lists and source rows. */
  shortTitle: z.string().min(1).max(50),
  url: z.string().startsWith('https://'),
  topics: z.array(z.enum(GUIDELINE_TOPICS)).min(1),
  keyPoints: z.array(keyPointSchema),
});
export type Guideline = z.infer<typeof guidelineSchema>;

let cachedGuidelines: Guideline[] | undefined;

export function listGuidelines(): readonly Guideline[] {
  return (cachedGuidelines ??= z.array(guidelineSchema).parse(catalog.guidelines));
}

export function findGuideline(id: string): Guideline | undefined {
  return listGuidelines().find((guideline) => guideline.id === id);
}
