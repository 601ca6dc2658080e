import type { CategoryCount } from '@primed/domain';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { joinDetails } from '../../localization/formatters';

/** Shows the count of each category, and opens a sheet that explains them. */
export function CountingRulesRow({ categoryCounts }: { categoryCounts: CategoryCount[] }): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t('certification.countingRules.title');

  function formatCategoryCount({ category, counted, limit }: CategoryCount): string {
    const values = { category: t(`certification.categories.${category}`), counted };
    return limit === null
      ? t('certification.categoryCount', values)
      : t('certification.limitedCategoryCount', { ...values, limit });
  }

  function formatRule({ category, limit }: CategoryCount): string {
    const rule = t(`certification.countingRules.${category}`);
    return limit === null ? rule : t('certification.countingRules.limit', { rule, limit });
  }

  return (
    <>
      <ListRow
        icon={ListChecks}
        title={title}
        subtitle={joinDetails(categoryCounts.map(formatCategoryCount))}
        subtitleLineCount={3}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet isVisible={isSheetVisible} title={title} onClose={() => setIsSheetVisible(false)}>
        {categoryCounts.map((count) => (
          <View key={count.category}>
            <Text variant="bodyStrong">{t(`certification.categories.${count.category}`)}</Text>
            <Text color="textSecondary">{formatRule(count)}</Text>
          </View>
        ))}
        <Text variant="caption" color="textSecondary">
          {t('certification.countingRules.override')}
        </Text>
      </Sheet>
    </>
  );
}
