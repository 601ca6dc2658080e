import type { GuidelineSearchResult, GuidelineTopic } from '@primed/domain';
import type { LucideIcon } from 'lucide-react-native';
import Droplet from 'lucide-react-native/icons/droplet';
import Fan from 'lucide-react-native/icons/fan';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Spline from 'lucide-react-native/icons/spline';
import TestTube from 'lucide-react-native/icons/test-tube';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING } from '../../constants/layout';
import { createStyles } from '../../constants/theme';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { HighlightedTerms } from '../sources/HighlightedTerms';
import { formatIssuer } from './formatIssuer';

const TOPIC_ICONS: Record<GuidelineTopic, LucideIcon> = {
  cpb: HeartPulse,
  ecmo: Wind,
  cannulation: Spline,
  anticoagulation: Droplet,
  'myocardial-protection': ShieldPlus,
  'blood-gas': TestTube,
  'circulatory-arrest': Snowflake,
  'mechanical-support': Fan,
};

interface GuidelineRowProps {
  result: GuidelineSearchResult;
  query: string;
  onPress(): void;
}

export function GuidelineRow({ result, query, onPress }: GuidelineRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const { guideline, matchingKeyPoints } = result;
  const [mainTopic = 'cpb'] = guideline.topics;
  const [firstMatch, ...otherMatches] = matchingKeyPoints;
  return (
    <View>
      <ListRow
        icon={isNarrow ? undefined : TOPIC_ICONS[mainTopic]}
        title={guideline.shortTitle}
        subtitle={formatIssuer(guideline)}
        subtitleLineCount={2}
        searchText={query}
        onPress={onPress}
      />
      {firstMatch && (
        <Touchable style={styles.match} onPress={onPress}>
          {/* Never truncated: the end of a key point can hold its limit or its negation. */}
          <Text variant="caption">
            <HighlightedTerms text={firstMatch.text} query={query} />
          </Text>
          {otherMatches.length > 0 && (
            <Text variant="captionStrong" color="accent">
              {t('guidelines.otherMatchCount', { count: otherMatches.length })}
            </Text>
          )}
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  match: {
    gap: SPACING.xs,
    marginHorizontal: 14,
    marginBottom: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.input,
    backgroundColor: colors.surfaceVariant,
  },
}));
