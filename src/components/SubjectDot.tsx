import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/layout';
import { SUBJECT_STYLES } from '../constants/subjectStyles';
import type { SubjectId } from '../domain/contentModels';
import { Icon } from './ui/Icon';

/** Decorative: adjacent text or a label names the subject. */
export function SubjectDot({ subjectId, size = 20 }: { subjectId: SubjectId; size?: number }) {
  const { icon, color, onColor } = SUBJECT_STYLES[subjectId];
  return (
    <View style={[styles.dot, { width: size, height: size, backgroundColor: color }]}>
      <Icon name={icon} color={onColor} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
