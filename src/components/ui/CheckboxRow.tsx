import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING, TOUCH_TARGET } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import { formatInteger, t } from '../../localization/translate';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Column } from './Stack';

export type CheckState = boolean | 'mixed';

interface CheckboxRowProps {
  title: string;
  /** Shown at the right edge. */
  questionCount: number;
  checked: CheckState;
  onToggle(): void;
  /** Shown between the box and the title. */
  children?: ReactNode;
}

function getIconName(checked: CheckState) {
  if (checked === 'mixed') return 'square-minus';
  return checked ? 'square-check' : 'square';
}

/** A checkbox that selects a group of questions. */
export function CheckboxRow({
  title,
  questionCount,
  checked,
  onToggle,
  children,
}: CheckboxRowProps) {
  const colors = useColors();
  return (
    <SpringPressable
      role="checkbox"
      aria-checked={checked}
      label={`${title}, ${t('common.questionCount', { count: questionCount })}`}
      onPress={onToggle}
      style={styles.row}
    >
      <Icon
        name={getIconName(checked)}
        isOutlined={!checked}
        color={checked ? colors.accent : colors.textSecondary}
        size={24}
      />
      {children}
      <Column shouldFill>
        <AppText variant={checked ? 'smallBold' : 'small'}>{title}</AppText>
      </Column>
      <AppText variant="small" color="textSecondary">
        {formatInteger(questionCount)}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET,
    paddingVertical: SPACING.xs,
  },
});
