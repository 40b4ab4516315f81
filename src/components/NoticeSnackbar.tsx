import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { RADIUS } from '../constants/layout';
import { useActions, useAppStore } from '../hooks/useRuntime';

const NOTICE_DURATION_MS = 4000;
// Clears the tab bar and a screen's footer button.
const BOTTOM_OFFSET = 76;

export function NoticeSnackbar() {
  const notice = useAppStore('notice', (state) => state.notice);
  const { dismissNotice } = useActions('notice');
  if (notice === null) return null;
  return (
    <Snackbar
      key={notice}
      visible
      duration={NOTICE_DURATION_MS}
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
  snackbar: { borderRadius: RADIUS.control },
});
