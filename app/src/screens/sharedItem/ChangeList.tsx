import type { SharedItemContent } from '@primed/domain';
import { Fragment, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { TONES } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../constants/theme';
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
              <ChangedWords type={type} text={text} />
            </Fragment>
          ),
        )}
      </Text>
    </View>
  );
}

/** The line covers only the text: across the padding it would look like a minus sign. */
function ChangedWords({ type, text }: { type: 'removed' | 'added'; text: string }): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[type === 'added' ? 'success' : 'error'];
  return (
    <Text style={{ backgroundColor: colors[background] }}>
      {PADDING}
      <Text variant={type === 'added' ? 'bodyStrong' : 'body'} color={foreground} style={styles[type]}>
        {text}
      </Text>
      {PADDING}
    </Text>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  removed: { textDecorationLine: 'line-through' },
  added: { textDecorationLine: 'underline' },
});
