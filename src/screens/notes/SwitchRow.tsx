import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { SpringPressable } from '../../components/ui/SpringPressable';
import { Column } from '../../components/ui/Stack';
import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';

interface SwitchRowProps {
  label: string;
  hint: string;
  isEnabled: boolean;
  onChange(isEnabled: boolean): void;
}

export function SwitchRow({ label, hint, isEnabled, onChange }: SwitchRowProps) {
  const colors = useColors();
  return (
    <SpringPressable
      role="switch"
      aria-checked={isEnabled}
      label={label}
      accessibilityHint={hint}
      onPress={() => onChange(!isEnabled)}
      style={[styles.row, { backgroundColor: colors.surfaceMuted }]}
    >
      <Column shouldFill>
        <AppText variant="bodyBold">{label}</AppText>
        <AppText variant="small" color="textSecondary">
          {hint}
        </AppText>
      </Column>
      <Icon
        name={isEnabled ? 'toggle-on' : 'toggle-off'}
        color={isEnabled ? colors.accent : colors.textSecondary}
        size={38}
      />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
});
