import type { SharedItemContent } from '@primed/domain';
import { Fragment, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import { createStyles } from '../../constants/theme';
import { compareItems } from '../../services/sharedItems/compareItems';
import type { ChangedPassage } from '../../services/sharedItems/diffPassages';
import { TextLink } from './TextLink';

const INITIAL_CHANGE_COUNT = 5;
const CHANGE_PAGE_SIZE = 100;

// Nested text takes no padding on a phone, so narrow no-break spaces widen the tinted background.
const PADDING = '\u202F';

interface ChangeListProps {
  previous: SharedItemContent;
  current: SharedItemContent;
}

export function ChangeList({ previous, current }: ChangeListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const changes = useMemo(() => compareItems(previous, current), [previous, current]);
  const [visibleCount, setVisibleCount] = useState(INITIAL_CHANGE_COUNT);
  const nextPageSize = Math.min(changes.length - visibleCount, CHANGE_PAGE_SIZE);
  const hasFieldLabels = changes.some((change) => change.field !== 'body');

  if (changes.length === 0) return <Text color="textSecondary">{t('sharedItem.changes.sameWording')}</Text>;
  return (
    <View style={styles.list}>
      {changes.slice(0, visibleCount).map(({ field, passage }, index) => (
        <View key={index}>
          {hasFieldLabels && field !== changes[index - 1]?.field && (
            <Text variant="label" color="textSecondary">
              {t(`sharedItem.changes.fields.${field}`)}
            </Text>
          )}
          <PassageText passage={passage} />
        </View>
      ))}
      {nextPageSize > 0 && (
        <TextLink
          label={t('sharedItem.changes.showMore', { count: nextPageSize })}
          onPress={() => setVisibleCount(visibleCount + nextPageSize)}
        />
      )}
    </View>
  );
}

function PassageText({ passage }: { passage: ChangedPassage }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  // A screen reader ignores the strikethrough, and would read "45 30" as if both were current.
  const label = passage
    .map(({ type, text }) => (type === 'unchanged' ? text.trim() : t(`sharedItem.changes.${type}`, { text })))
    .join(' ');
  return (
    <View accessible role="group" aria-label={label}>
      <Text>
        {passage.map(({ type, text }, index) =>
          type === 'unchanged' ? (
            text
          ) : (
            <Fragment key={index}>
              {index > 0 && ' '}
              <Text variant={type === 'added' ? 'bodyStrong' : 'body'} style={styles[type]}>
                {PADDING + text + PADDING}
              </Text>
            </Fragment>
          ),
        )}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  list: { gap: SPACING.sm },
  removed: {
    color: colors.error,
    backgroundColor: colors.errorContainer,
    textDecorationLine: 'line-through',
  },
  added: { color: colors.success, backgroundColor: colors.successContainer, textDecorationLine: 'underline' },
}));
