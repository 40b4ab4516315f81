import { useState } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { OptionRow } from '../../components/ui/OptionRow';
import { Column } from '../../components/ui/Stack';
import { EXAM_SCOPES, planExam, type ExamScope } from '../../domain/exam/exam';
import { useActions, useContent } from '../../hooks/useRuntime';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { t } from '../../localization/translate';

const SCOPE_ICONS: Record<ExamScope, string> = {
  full: 'graduation-cap',
  foundations: 'tooth',
  law: 'scale-balanced',
  technology: 'screwdriver-wrench',
};

export function NewExamCard() {
  const { subjects } = useContent();
  const navigation = useStackNavigation();
  const { startExam } = useActions('exam');
  const [selectedScope, setSelectedScope] = useState<ExamScope>('full');

  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('exam.chooseScope')}
      </AppText>
      <Column role="radiogroup" aria-label={t('exam.chooseScope')} gap="xs">
        {EXAM_SCOPES.map((scope) => {
          const { questionCount, minuteCount } = planExam(subjects, scope);
          return (
            <OptionRow
              key={scope}
              icon={SCOPE_ICONS[scope]}
              title={t(`exam.scopes.${scope}`)}
              caption={t('exam.planSummary', { questionCount, minuteCount })}
              isSelected={scope === selectedScope}
              onSelect={() => setSelectedScope(scope)}
            />
          );
        })}
      </Column>
      <Button
        icon="play"
        label={t('exam.start')}
        onPress={() => navigation.push('Exam', { sessionId: startExam(selectedScope) })}
      />
      <AppText variant="caption" color="textSecondary">
        {t('exam.rules')}
      </AppText>
    </Card>
  );
}
