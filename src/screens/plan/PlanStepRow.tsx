import uniqBy from 'lodash/uniqBy';
import { AppText } from '../../components/ui/AppText';
import { IconCircle } from '../../components/ui/IconCircle';
import { Column, Row } from '../../components/ui/Stack';
import { getCardTopic } from '../../domain/contentModels';
import { isStepComplete, type StepProgress } from '../../domain/plan/planProgress';
import type { PlanMode } from '../../domain/studyModels';
import { useEdition } from '../../hooks/useLanguage';
import { useContent } from '../../hooks/useRuntime';
import { useColors } from '../../hooks/useTheme';
import { t } from '../../localization/translate';

const STEP_ICONS: Record<PlanMode, string> = {
  planReview: 'clock-rotate-left',
  planLearn: 'book-open',
  planFrequent: 'star',
  planMissed: 'rotate-right',
  planCheck: 'gauge-high',
  planWeak: 'bullseye',
};

function useStepDetail({ mode, questions }: StepProgress): string {
  const content = useContent();
  const edition = useEdition();
  if (mode !== 'planLearn' && mode !== 'planWeak') return t(`plan.stepDetails.${mode}`);
  const cards = questions.flatMap(({ conceptId }) => content.findCard(conceptId) ?? []);
  const [topic, ...otherTopics] = uniqBy(cards.map(getCardTopic), ({ id }) => id);
  if (!topic) return '';
  return t('plan.topics', {
    subject: edition.getSubjectName(topic.subjectId),
    topic: edition.getTopicName(topic),
    count: otherTopics.length,
  });
}

export function PlanStepRow({ step }: { step: StepProgress }) {
  const colors = useColors();
  const isComplete = isStepComplete(step);
  const title = t(`plan.steps.${step.mode}`, { count: step.questions.length });
  const detail = useStepDetail(step);
  const label = [title, detail, ...(isComplete ? [t('plan.stepDone')] : [])].join(', ');
  return (
    <Row accessible role="group" aria-label={label} gap="md">
      {isComplete ? (
        <IconCircle
          icon="check"
          color={colors.correctContainer}
          onColor={colors.onCorrectContainer}
        />
      ) : (
        <IconCircle icon={STEP_ICONS[step.mode]} />
      )}
      <Column shouldFill>
        <AppText variant="bodyBold">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </Column>
    </Row>
  );
}
