import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import { Icon } from './Icon';

interface IconCircleProps {
  icon: string;
  /** The fill; defaults to the primary container. */
  color?: string;
  onColor?: string;
}

export function IconCircle({ icon, color, onColor }: IconCircleProps) {
  const colors = useColors();
  return (
    <View style={[styles.circle, { backgroundColor: color ?? colors.primaryContainer }]}>
      <Icon name={icon} color={onColor ?? colors.onPrimaryContainer} size={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
