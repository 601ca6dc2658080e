import type { MessageData } from '@primed/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../constants/layout';
import { createStyles } from '../../constants/theme';
import { FONTS } from '../../constants/typography';
import { PhotoThumbnail } from '../files/PhotoThumbnail';

// A longer question is collapsed, so that it does not push its answer off the screen.
const MAX_EXPANDED_LENGTH = 320;
const COLLAPSED_LINE_COUNT = 6;

export function QuestionBubble({ question: { text, imageUrls } }: { question: MessageData }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isCollapsed, setIsCollapsed] = useState(text.length > MAX_EXPANDED_LENGTH);
  return (
    <View style={styles.container}>
      {imageUrls.length > 0 && (
        <View style={styles.photos}>
          {imageUrls.map((url) => (
            <PhotoThumbnail key={url} url={url} size={imageUrls.length === 1 ? 120 : 76} />
          ))}
        </View>
      )}
      <View style={styles.bubble}>
        <Text
          selectable={!isCollapsed}
          numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
          style={styles.text}
        >
          {text}
        </Text>
        {isCollapsed && (
          <Button
            isCompact
            variant="neutral"
            label={t('ask.expandQuestion')}
            onPress={() => setIsCollapsed(false)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { alignItems: 'flex-end', gap: 6 },
  photos: { flexDirection: 'row', gap: 6 },
  bubble: {
    maxWidth: '85%',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.bubble,
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: colors.outline,
  },
  text: { fontFamily: FONTS.medium },
}));
