import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Column, Row } from '../../components/ui/Stack';

export function BulletItem({ children }: { children: ReactNode }) {
  return (
    <Row style={styles.item}>
      <AppText aria-hidden color="accent" style={styles.bullet}>
        •
      </AppText>
      <Column shouldFill>{children}</Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'flex-start' },
  bullet: { flexShrink: 0 },
});
