import { z } from 'zod';
import { dateSchema } from '../primitives';

export const MAX_GOAL_CASE_COUNT = 10_000;

export const certificationGoalSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['abcpRecertification', 'abcpExamEligibility', 'ebcpRenewal']) }),
  z
    .object({
      kind: z.literal('custom'),
      caseCount: z.int().min(1).max(MAX_GOAL_CASE_COUNT),
      startDate: dateSchema,
      endDate: dateSchema,
    })
    .refine((goal) => goal.startDate <= goal.endDate, { error: 'end_before_start', path: ['endDate'] }),
]);

export type CertificationGoal = z.infer<typeof certificationGoalSchema>;
