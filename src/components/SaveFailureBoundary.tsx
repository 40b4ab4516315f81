import { useMemo, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING } from '../constants/layout';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useActions, useAppStore } from '../hooks/useRuntime';
import { useColors } from '../hooks/useTheme';
import { t } from '../localization/translate';
import { AppText } from './ui/AppText';
import { Button } from './ui/Button';
import { Icon } from './ui/Icon';
import { Column, Row } from './ui/Stack';

/** Shows a banner above `children` while a write has failed. It takes space, so it covers nothing. */
export function SaveFailureBoundary({ children }: { children: ReactNode }) {
  const hasFailed = useAppStore('write', (state) => state.hasFailed);
  const { retryWrites } = useActions('write');
  useAnnouncement(hasFailed ? t('errors.save') : undefined);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const childInsets = useMemo(
    () => (hasFailed ? { ...insets, top: 0 } : insets),
    [hasFailed, insets],
  );
  const bannerStyle = {
    backgroundColor: colors.wrongContainer,
    paddingTop: insets.top + SPACING.sm,
    paddingBottom: SPACING.sm,
    paddingLeft: insets.left + GUTTER,
    paddingRight: insets.right + GUTTER,
  };
  return (
    <Column shouldFill>
      {hasFailed && (
        <Row gap="md" style={bannerStyle}>
          <Icon name="triangle-exclamation" color={colors.onWrongContainer} size={18} />
          <Column shouldFill>
            <AppText role="alert" variant="smallBold" color="onWrongContainer">
              {t('errors.save')}
            </AppText>
          </Column>
          <Button label={t('common.retry')} isCompact onPress={retryWrites} />
        </Row>
      )}
      <SafeAreaInsetsContext value={childInsets}>{children}</SafeAreaInsetsContext>
    </Column>
  );
}
