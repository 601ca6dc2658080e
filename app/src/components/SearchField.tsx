import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SIZE, SPACING } from '../constants/layout';
import { createStyles } from '../constants/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

const MAX_SEARCH_LENGTH = 200;

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText(value: string): void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, style, ...props }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.box, style]}>
      <Icon icon={Search} size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon={CircleX}
          size={18}
          color="textSecondary"
          label={t('common.clearSearch')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderWidth: 1,
    borderRadius: RADIUS.input,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.sm },
}));
