import type { AnswerSource, SharedItem } from '@primed/domain';
import { useSharedItem, useTeams } from '../../hooks/useTeams';
import { formatSourceDetails } from './sourceLabels';
import { getTeamSourceStatus, type TeamSourceStatus } from './teamSourceStatus';

interface TeamSource {
  details: string;
  item: SharedItem | null;
  /** Undefined until the cache has been read. */
  status?: TeamSourceStatus;
}

/** Reads the present state of the team item that an answer cited at `answeredAt`. */
export function useTeamSource(source: AnswerSource, answeredAt: string): TeamSource {
  const teamsQuery = useTeams();
  const itemQuery = useSharedItem(source.id);
  const team = teamsQuery.data?.find(({ id }) => id === source.teamId) ?? null;
  const item = itemQuery.data?.serverItem ?? null;
  const isLoaded = teamsQuery.isSuccess && itemQuery.isSuccess;
  return {
    details: formatSourceDetails(source, team?.name),
    item,
    status: isLoaded ? getTeamSourceStatus(source, answeredAt, { team, item }) : undefined,
  };
}
