import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

/** Renders nothing for an empty memo. */
export function MemoText({ memo }: { memo: string }) {
  if (memo === '') return null;
  return (
    <Card color="surfaceMuted" style={styles.memo}>
      <AppText variant="small" isUserText>
        {memo}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ memo: { padding: SPACING.md, borderRadius: RADIUS.control } });
