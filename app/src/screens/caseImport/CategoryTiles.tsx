import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ColorName } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import { createStyles } from '../../constants/theme';
import { formatCount } from '../../localization/formatters';
import { playSelectionHaptic } from '../../services/haptics';
import { PREVIEW_CATEGORIES, type ImportPreview, type PreviewCategory } from './importPreview';

const COUNT_COLORS: Record<PreviewCategory, ColorName> = {
  newCases: 'success',
  duplicateCases: 'text',
  invalidRows: 'error',
  ignoredRows: 'text',
};

interface CategoryTilesProps {
  preview: ImportPreview;
  selectedCategory: PreviewCategory;
  onSelect(category: PreviewCategory): void;
}

/** The row count of each category. The tiles wrap when the text is large. */
export function CategoryTiles({ preview, selectedCategory, onSelect }: CategoryTilesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('caseImport.preview.categoriesLabel')} style={styles.tiles}>
      {PREVIEW_CATEGORIES.map((category) => {
        const name = t(`caseImport.preview.${category}.name`);
        const count = preview[category].length;
        const isSelected = category === selectedCategory;
        return (
          <Touchable
            key={category}
            role="radio"
            aria-checked={isSelected}
            aria-label={t('caseImport.preview.categoryCount', { name, count })}
            style={[styles.tile, isSelected && styles.selectedTile]}
            onPress={() => {
              playSelectionHaptic();
              onSelect(category);
            }}
          >
            <Text variant="title" color={count > 0 ? COUNT_COLORS[category] : 'textSecondary'} isTabular>
              {formatCount(count)}
            </Text>
            <Text variant="badge" color={isSelected ? 'accent' : 'textSecondary'}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    minWidth: 64,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderWidth: 1.5,
    borderRadius: RADIUS.input,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.accentContainer },
}));
