import compact from 'lodash/compact';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { ColorName } from '../../constants/colors';
import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';
import { t } from '../../localization/translate';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { SpringPressable } from '../ui/SpringPressable';

export type ChoiceState = 'idle' | 'selected' | 'struck' | 'correct' | 'wrong';

interface ChoiceColors {
  fill: ColorName;
  border: ColorName;
  text: ColorName;
  markerFill: ColorName;
  markerText: ColorName;
  icon?: string;
}

const STATE_COLORS: Record<ChoiceState, ChoiceColors> = {
  idle: {
    fill: 'surface',
    border: 'border',
    text: 'text',
    markerFill: 'primaryContainer',
    markerText: 'onPrimaryContainer',
  },
  selected: {
    fill: 'noticeContainer',
    border: 'action',
    text: 'text',
    markerFill: 'action',
    markerText: 'onAction',
    icon: 'circle-dot',
  },
  struck: {
    fill: 'primaryContainer',
    border: 'primaryContainer',
    text: 'textSecondary',
    markerFill: 'primaryContainer',
    markerText: 'onPrimaryContainer',
  },
  correct: {
    fill: 'correctContainer',
    border: 'correctBorder',
    text: 'onCorrectContainer',
    markerFill: 'onCorrectContainer',
    markerText: 'correctContainer',
    icon: 'check',
  },
  wrong: {
    fill: 'wrongContainer',
    border: 'wrongBorder',
    text: 'onWrongContainer',
    markerFill: 'onWrongContainer',
    markerText: 'wrongContainer',
    icon: 'xmark',
  },
};

interface ChoiceProps {
  index: number;
  marker: string;
  text: string;
  /** Why a wrong choice is wrong. It is shown at once for the user's own, and otherwise on a tap. */
  note?: string;
  state: ChoiceState;
  isChosen: boolean;
  /** 'tile' is the large ring or cross of an O/X question. */
  shape: 'row' | 'tile';
  /** Undefined locks the choice. */
  onChoose?(index: number): void;
}

function TrueFalseMark({ isTrue, color }: { isTrue: boolean; color: string }) {
  const stroke = { stroke: color, strokeWidth: 11, strokeLinecap: 'round', fill: 'none' } as const;
  return (
    <Svg width={56} height={56} viewBox="0 0 72 72" aria-hidden>
      {isTrue ? (
        <Circle cx={36} cy={36} r={28} {...stroke} />
      ) : (
        <Path d="M12 12l48 48M60 12L12 60" {...stroke} />
      )}
    </Svg>
  );
}

export const Choice = memo(function Choice({
  index,
  marker,
  text,
  note,
  state,
  isChosen,
  shape,
  onChoose,
}: ChoiceProps) {
  const colors = useColors();
  const stateColors = STATE_COLORS[state];
  const textColor = colors[stateColors.text];
  const [isExpanded, setIsExpanded] = useState(false);
  const isExpandable = Boolean(note) && !isChosen;
  const visibleNote = isChosen || isExpanded ? note : undefined;
  const isGraded = state === 'correct' || state === 'wrong';
  const label = compact([
    t('question.choiceLabel', { marker, text }),
    (isGraded || state === 'struck') && t(`question.choiceStates.${state}`),
    visibleNote,
  ]).join(', ');
  const controlProps = isExpandable
    ? ({ 'aria-expanded': isExpanded, onPress: () => setIsExpanded(!isExpanded) } as const)
    : ({
        role: 'radio',
        'aria-checked': isChosen,
        disabled: !onChoose,
        onPress: () => onChoose?.(index),
      } as const);
  const idleMarkColor = index === 0 ? colors.trueMark : colors.falseMark;

  return (
    <SpringPressable
      {...controlProps}
      label={label}
      style={[
        styles[shape],
        { backgroundColor: colors[stateColors.fill], borderColor: colors[stateColors.border] },
      ]}
    >
      {shape === 'tile' ? (
        <TrueFalseMark isTrue={index === 0} color={isGraded ? textColor : idleMarkColor} />
      ) : (
        <View style={[styles.marker, { backgroundColor: colors[stateColors.markerFill] }]}>
          <AppText variant="smallBold" color={stateColors.markerText}>
            {marker}
          </AppText>
        </View>
      )}
      <View style={shape === 'row' && styles.rowText}>
        <AppText
          variant={shape === 'tile' ? 'bodyBold' : 'body'}
          color={stateColors.text}
          style={state === 'struck' && styles.struckText}
        >
          {text}
        </AppText>
        {visibleNote ? (
          <AppText variant="small" color={isChosen ? stateColors.text : 'textSecondary'}>
            {visibleNote}
          </AppText>
        ) : null}
      </View>
      <View style={shape === 'tile' ? styles.tileIcon : styles.rowIcon}>
        {stateColors.icon && <Icon name={stateColors.icon} color={textColor} />}
        {isExpandable && (
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            color={colors.textSecondary}
            size={13}
          />
        )}
      </View>
    </SpringPressable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 54,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 2,
  },
  struckText: { textDecorationLine: 'line-through' },
  rowText: { flex: 1, gap: SPACING.xs, marginLeft: SPACING.xs },
  // A fixed width keeps the text from rewrapping when the icon appears.
  rowIcon: { width: 16, alignItems: 'center' },
  marker: {
    minWidth: 30,
    minHeight: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 3,
  },
  tileIcon: { position: 'absolute', top: SPACING.md, right: SPACING.md },
});
