import type { AnswerSource } from '@primed/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReferenceRow } from './ReferenceRow';
import { formatSourceDetails } from './sourceLabels';
import { useTeamSource } from './useTeamSource';

interface SourceRowProps {
  source: AnswerSource;
  displayNumber: number;
  answeredAt: string;
  onPress(): void;
}

export function SourceRow({ source, answeredAt, ...props }: SourceRowProps): ReactNode {
  if (source.kind === 'teamItem') return <TeamSourceRow source={source} answeredAt={answeredAt} {...props} />;
  return <ReferenceRow title={source.title} details={formatSourceDetails(source)} {...props} />;
}

function TeamSourceRow({ source, answeredAt, ...props }: SourceRowProps): ReactNode {
  const { t } = useTranslation();
  const { details, status } = useTeamSource(source, answeredAt);
  const isOutdated = status === 'changed' || status === 'deleted' || status === 'formerTeam';
  const statusLabel = isOutdated ? t(`sources.statusBadges.${status}`) : undefined;
  return <ReferenceRow title={source.title} details={details} statusLabel={statusLabel} {...props} />;
}
