import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER, SPACING, TOUCH_TARGET } from '../constants/layout';
import { useIsDetailPane } from '../hooks/useScreenPlacement';
import { useCloseScreen } from '../hooks/useStackNavigation';
import { t } from '../localization/translate';
import { AppText } from './ui/AppText';
import { IconButton } from './ui/IconButton';
import { Column, Row } from './ui/Stack';

// Headers do not scroll, so unlimited scaling would leave no room for the content. The title of
// a root screen is already larger than the others at their maximum.
const MAX_FONT_SCALE = 1.35;

interface ScreenHeaderProps {
  title: string | undefined;
  subtitle?: string;
  /** The first screen of a tab has a large title and no back button. */
  isRoot?: boolean;
  /** Controls at the right edge. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, isRoot, children }: ScreenHeaderProps) {
  const closeScreen = useCloseScreen();
  const isDetailPane = useIsDetailPane();
  return (
    <Row style={styles.header}>
      {!isRoot && !isDetailPane && (
        <IconButton icon="arrow-left" label={t('common.back')} onPress={closeScreen} />
      )}
      <Column shouldFill style={styles.titles}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant={isRoot ? 'display' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={isRoot ? 1 : MAX_FONT_SCALE}
          >
            {title}
          </AppText>
        )}
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {subtitle}
          </AppText>
        )}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingVertical: SPACING.md },
  titles: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
