import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { ExpandableQuestion } from '../../components/question/ExpandableQuestion';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { SpringPressable } from '../../components/ui/SpringPressable';
import { RADIUS, TOUCH_TARGET } from '../../constants/layout';
import type { WrongItem } from '../../domain/studyModels';
import { useEdition } from '../../hooks/useLanguage';
import { useActions, useContent } from '../../hooks/useRuntime';
import { createThemedStyles, useColors } from '../../hooks/useTheme';
import { t } from '../../localization/translate';

interface WrongItemRowProps {
  item: WrongItem;
  onDelete(item: WrongItem): void;
}

function ResolvedToggle({ item, stem }: { item: WrongItem; stem: string }) {
  const styles = useStyles();
  const colors = useColors();
  const { toggleItem } = useActions('wrongNote');
  const isResolved = item.status === 'resolved';
  return (
    <SpringPressable
      role="checkbox"
      aria-checked={isResolved}
      label={t('wrongNotes.toggleLabel', { stem })}
      onPress={() => toggleItem(item)}
      style={[styles.toggle, isResolved && styles.resolvedToggle]}
    >
      <Icon
        name={isResolved ? 'circle-check' : 'circle'}
        isOutlined={!isResolved}
        color={isResolved ? colors.onCorrectContainer : colors.textSecondary}
        size={22}
      />
    </SpringPressable>
  );
}

// A reload returns new item objects, so the props are compared by value.
export const WrongItemRow = memo(function WrongItemRow({ item, onDelete }: WrongItemRowProps) {
  const edition = useEdition();
  const content = useContent();
  const question = content.findQuestion(item.questionId);
  const deleteProps = {
    icon: 'trash-can',
    label: t('wrongNotes.deleteItem'),
    onPress: () => onDelete(item),
  };

  if (!question) {
    return (
      <ExpandableQuestion
        question={undefined}
        accessory={<IconButton {...deleteProps} variant="muted" />}
      />
    );
  }
  const subjectName = edition.getSubjectName(question.subjectId);
  return (
    <ExpandableQuestion
      question={question}
      caption={`${subjectName} · ${t('wrongNotes.wrongCount', { count: item.wrongCount })}`}
      leadingAccessory={<ResolvedToggle item={item} stem={edition.getQuestion(question).stem} />}
    >
      <Button {...deleteProps} variant="danger" isCompact />
    </ExpandableQuestion>
  );
}, isEqual);

const useStyles = createThemedStyles((colors) => ({
  toggle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.surfaceMuted,
  },
  resolvedToggle: { backgroundColor: colors.correctContainer },
}));
