import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useEffect, useReducer, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import { countMissingFiles } from '../../database/sharedItems';
import type { CachedTeam } from '../../database/teams';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { formatAvailability } from './teamText';

const ELAPSED_TIME_UPDATE_MS = 30_000;

/** Says "Available offline" only when every item and attached file of `team` is on this phone. */
export function AvailabilityFooter({ team }: { team: CachedTeam }): ReactNode {
  const { data: missingFileCount } = useLocalQuery({
    key: ['missingFileCount', team.id],
    tables: ['shared_items', 'files'],
    read: (reader) => countMissingFiles(reader, team.id),
  });
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(forceRender, ELAPSED_TIME_UPDATE_MS);
    return () => clearInterval(timer);
  }, []);

  if (missingFileCount === undefined) return null;
  const isComplete = team.refreshedAt !== null && missingFileCount === 0;
  return (
    <View style={styles.footer}>
      <Icon icon={isComplete ? CircleCheck : CloudDownload} size={14} />
      <Text variant="caption" color="textSecondary" style={styles.label}>
        {formatAvailability(team.refreshedAt, missingFileCount)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingTop: SPACING.md,
  },
  label: { flexShrink: 1 },
});
