import { userSchema } from '@primed/domain';
import { z } from 'zod';
import { PAPER_SIZES } from '../../services/report/reportStyles';

export const reportFormSchema = userSchema
  .pick({ displayName: true, credential: true })
  .extend({ paperSize: z.enum(PAPER_SIZES) });

export type ReportFormValues = z.infer<typeof reportFormSchema>;
