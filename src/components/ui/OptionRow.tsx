import type { ComponentProps } from 'react';
import { RADIUS, SPACING } from '../../constants/layout';
import { createThemedStyles, useColors } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { SpringPressable } from './SpringPressable';
import { Column } from './Stack';

interface OptionRowProps extends ComponentProps<typeof IconCircle> {
  title: string;
  caption?: string;
  isSelected: boolean;
  onSelect(): void;
}

/** One radio button of a vertical group. */
export function OptionRow({ title, caption, isSelected, onSelect, ...iconProps }: OptionRowProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <SpringPressable
      role="radio"
      aria-checked={isSelected}
      label={caption ? `${title}, ${caption}` : title}
      onPress={onSelect}
      style={[styles.row, isSelected && styles.selected]}
    >
      <IconCircle {...iconProps} />
      <Column shouldFill>
        <AppText variant="smallBold">{title}</AppText>
        {caption && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </Column>
      <Icon
        name={isSelected ? 'circle-check' : 'circle'}
        isOutlined={!isSelected}
        color={isSelected ? colors.accent : colors.textSecondary}
        size={18}
      />
    </SpringPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selected: { borderColor: colors.accent },
}));
