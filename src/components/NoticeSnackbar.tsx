import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { RADIUS, TOUCH_TARGET } from '../constants/layout';
import { useAppStore } from '../hooks/useRuntime';
import { t } from '../localization/translate';
import { useGuardPress } from './ui/DoubleTapGuard';

const NOTICE_DURATION_MS = 4000;
const UNDO_DURATION_MS = 7000;
// Clears the tab bar and a screen's footer button.
const BOTTOM_OFFSET = 144;

export function NoticeSnackbar() {
  const { notice, noticeCount, undoAction, dismissNotice } = useAppStore(
    'notice',
    (state) => state,
  );
  const guardPress = useGuardPress();
  if (notice === null) return null;
  return (
    <Snackbar
      key={noticeCount}
      visible
      duration={undoAction ? UNDO_DURATION_MS : NOTICE_DURATION_MS}
      action={
        undoAction && {
          label: t('common.undo'),
          contentStyle: styles.action,
          onPress: () => guardPress(undoAction),
        }
      }
      onDismiss={dismissNotice}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      {notice}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET, alignSelf: 'center', maxWidth: 480 },
  action: { minHeight: TOUCH_TARGET },
  snackbar: { borderRadius: RADIUS.control },
});
