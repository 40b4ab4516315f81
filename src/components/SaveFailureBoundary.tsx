import { useMemo, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, SPACING } from '../constants/layout';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useLanguage } from '../hooks/useLanguage';
import { useActions, useAppStore } from '../hooks/useRuntime';
import { useColors } from '../hooks/useTheme';
import { t } from '../localization/translate';
import { AppText } from './ui/AppText';
import { Button } from './ui/Button';
import { Icon } from './ui/Icon';
import { IconButton } from './ui/IconButton';
import { Column, Row } from './ui/Stack';

/** Shows a banner above `children` while a write has failed. It takes space, so it covers nothing. */
export function SaveFailureBoundary({ children }: { children: ReactNode }) {
  const failure = useAppStore('write', (state) => state.failure);
  const message = failure ? t(`errors.save.${failure}`) : undefined;
  const { retryWrites, discardFailedWrites } = useActions('write');
  useAnnouncement(message);
  // The banner is outside the screens, which a change of language remounts.
  useLanguage();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const childInsets = useMemo(() => (failure ? { ...insets, top: 0 } : insets), [failure, insets]);
  const bannerStyle = {
    backgroundColor: colors.wrongContainer,
    paddingTop: insets.top + SPACING.sm,
    paddingBottom: SPACING.sm,
    paddingLeft: insets.left + GUTTER,
    paddingRight: insets.right + GUTTER,
  };
  return (
    <Column shouldFill>
      {failure && (
        <Row gap="md" style={bannerStyle}>
          <Icon name="triangle-exclamation" color={colors.onWrongContainer} size={18} />
          <Column shouldFill>
            <AppText role="alert" variant="smallBold" color="onWrongContainer">
              {message}
            </AppText>
          </Column>
          <Button label={t('common.retry')} isCompact onPress={retryWrites} />
          {failure === 'unexpected' && (
            <IconButton
              icon="xmark"
              label={t('errors.discardChange')}
              onPress={discardFailedWrites}
            />
          )}
        </Row>
      )}
      <SafeAreaInsetsContext value={childInsets}>{children}</SafeAreaInsetsContext>
    </Column>
  );
}
