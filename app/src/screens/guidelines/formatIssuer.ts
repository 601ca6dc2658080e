import type { Guideline } from '@primed/domain';
import { joinDetails } from '../../localization/formatters';

/** Formats as "STS / SCA / AmSECT · 2018". */
export function formatIssuer({ societies, year }: Guideline): string {
  return joinDetails([societies.join(' / '), String(year)]);
}
