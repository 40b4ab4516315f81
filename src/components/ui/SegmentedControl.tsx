import { View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

const GAP_PERCENT = 4;

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  onSelect(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  // Segments share the row equally, less their gaps, unless a label needs more.
  const minWidth = `${100 / values.length - GAP_PERCENT}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <SpringPressable
            key={value}
            role="radio"
            aria-checked={isSelected}
            label={getLabel(value)}
            onPress={() => onSelect(value)}
            style={[styles.segment, { minWidth }, isSelected && styles.selected]}
          >
            <AppText
              variant={isSelected ? 'smallBold' : 'small'}
              color={isSelected ? 'onEmphasis' : 'text'}
            >
              {getLabel(value)}
            </AppText>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.activeFilter },
}));
