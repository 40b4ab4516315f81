import { ScrollView } from 'react-native';
import { GUTTER, RADIUS, SPACING, TOUCH_TARGET } from '../../constants/layout';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { SpringPressable } from './SpringPressable';

interface ChipGroupProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  onSelect(value: NoInfer<Value>): void;
}

/** One choice among more values than fit a SegmentedControl. It scrolls to the screen's edges. */
export function ChipGroup<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: ChipGroupProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.group}
      contentContainerStyle={styles.content}
    >
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <SpringPressable
            key={value}
            role="radio"
            aria-checked={isSelected}
            label={getLabel(value)}
            onPress={() => onSelect(value)}
            style={[styles.chip, isSelected && styles.selected]}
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
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingBottom: SPACING.md },
  chip: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.activeFilter },
}));
