import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { IconButton } from '../../components/ui/IconButton';
import { SpringPressable } from '../../components/ui/SpringPressable';
import { Column, Row } from '../../components/ui/Stack';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/layout';
import type { LocalDate } from '../../domain/localDate';
import { getMonthStart, listMonthWeeks } from '../../domain/plan/calendarMonth';
import { useActions } from '../../hooks/useRuntime';
import { useStudyGoal } from '../../hooks/useStudyGoal';
import { useColors } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../localization/format';
import { t } from '../../localization/translate';

// Seven columns leave no room for larger digits.
const MAX_FONT_SCALE = 1.4;

interface CalendarProps {
  selectedDate: LocalDate | null;
  minDate: LocalDate;
  onSelect(date: LocalDate): void;
}

function DayCell({ date, selectedDate, minDate, onSelect }: CalendarProps & { date: LocalDate }) {
  const colors = useColors();
  const isSelected = date === selectedDate;
  const isDisabled = date < minDate;
  return (
    <SpringPressable
      role="radio"
      aria-checked={isSelected}
      label={formatDate(date, 'long')}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      style={[
        styles.cell,
        isDisabled && styles.disabled,
        isSelected && { backgroundColor: colors.primary },
      ]}
    >
      <AppText
        variant="smallBold"
        color={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatDate(date, 'day')}
      </AppText>
    </SpringPressable>
  );
}

function Calendar(props: CalendarProps) {
  const [monthStart, setMonthStart] = useState(getMonthStart(props.selectedDate ?? props.minDate));
  const weeks = listMonthWeeks(monthStart);
  // The second week of a month always has all seven days.
  const weekdays = weeks[1]?.flatMap((date) => date ?? []) ?? [];
  const monthName = formatDate(monthStart, 'monthAndYear');
  return (
    <Column>
      <Row>
        <IconButton
          icon="chevron-left"
          variant="muted"
          label={t('goal.previousMonth')}
          isRepeatable
          disabled={monthStart <= props.minDate}
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <Column shouldFill>
          <AppText variant="heading" isCentered aria-live="polite">
            {monthName}
          </AppText>
        </Column>
        <IconButton
          icon="chevron-right"
          variant="muted"
          label={t('goal.nextMonth')}
          isRepeatable
          onPress={() => setMonthStart(getMonthStart(monthStart, 1))}
        />
      </Row>
      <View role="radiogroup" aria-label={monthName} style={styles.grid}>
        <View aria-hidden style={styles.week}>
          {weekdays.map((date) => (
            <View key={date} style={styles.cell}>
              <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1}>
                {formatDate(date, 'shortWeekday')}
              </AppText>
            </View>
          ))}
        </View>
        {weeks.map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((date, dayIndex) =>
              date ? (
                <DayCell key={date} date={date} {...props} />
              ) : (
                <View key={dayIndex} style={styles.cell} />
              ),
            )}
          </View>
        ))}
      </View>
    </Column>
  );
}

export function ExamDateDialog({ onClose }: { onClose(): void }) {
  const today = useToday();
  const { examDate, daysToExam } = useStudyGoal();
  const { setPreference } = useActions('preference');

  function saveAndClose(date: LocalDate | null) {
    setPreference('examDate', date);
    onClose();
  }

  return (
    <Dialog title={t('goal.examDate')} onClose={onClose}>
      <Calendar
        selectedDate={daysToExam === null ? null : examDate}
        minDate={today}
        onSelect={saveAndClose}
      />
      {examDate !== null && (
        <Button
          variant="secondary"
          isCompact
          label={t('goal.clearDate')}
          onPress={() => saveAndClose(null)}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // Extends into the dialog's padding, so that the cells are as wide as possible.
  grid: { marginHorizontal: -SPACING.lg },
  week: { flexDirection: 'row' },
  cell: {
    flex: 1,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  disabled: { opacity: 0.3 },
});
