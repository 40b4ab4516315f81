import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Dialog } from '../../components/ui/Dialog';
import { Icon } from '../../components/ui/Icon';
import { OptionRow } from '../../components/ui/OptionRow';
import { SpringPressable } from '../../components/ui/SpringPressable';
import { Column } from '../../components/ui/Stack';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../constants/layout';
import { SUBJECT_STYLES } from '../../constants/subjectStyles';
import type { SubjectId } from '../../domain/contentModels';
import { useEdition } from '../../hooks/useLanguage';
import { useContent } from '../../hooks/useRuntime';
import { useColors } from '../../hooks/useTheme';
import { t } from '../../localization/translate';

interface SubjectPickerProps {
  selectedId: SubjectId | 'all';
  onSelect(subjectId: SubjectId | 'all'): void;
}

export function SubjectPicker({ selectedId, onSelect }: SubjectPickerProps) {
  const edition = useEdition();
  const content = useContent();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);

  function describeOption(id: SubjectId | 'all') {
    if (id !== 'all') return { title: edition.getSubjectName(id), ...SUBJECT_STYLES[id] };
    return {
      title: t('stats.allSubjects'),
      icon: 'layer-group',
      color: colors.primary,
      onColor: colors.onPrimary,
    };
  }

  function selectOption(id: SubjectId | 'all') {
    setIsOpen(false);
    onSelect(id);
  }

  const { title, icon, color, onColor } = describeOption(selectedId);
  const optionIds = ['all' as const, ...content.subjects.map((subject) => subject.id)];
  return (
    <>
      <SpringPressable
        label={t('stats.chartSubject', { name: title })}
        onPress={() => setIsOpen(true)}
        style={[styles.button, { backgroundColor: color }]}
      >
        <Icon name={icon} color={onColor} size={12} />
        <AppText variant="captionBold" style={{ color: onColor }}>
          {title}
        </AppText>
        <Icon name="chevron-down" color={onColor} size={10} />
      </SpringPressable>
      {isOpen && (
        <Dialog title={t('stats.chooseSubject')} onClose={() => setIsOpen(false)}>
          <Column role="radiogroup" aria-label={t('stats.chooseSubject')}>
            {optionIds.map((id) => (
              <OptionRow
                key={id}
                {...describeOption(id)}
                isSelected={id === selectedId}
                onSelect={() => selectOption(id)}
              />
            ))}
          </Column>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
});
