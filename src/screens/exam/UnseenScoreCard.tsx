import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { IconCircle } from '../../components/ui/IconCircle';
import { Column, Row } from '../../components/ui/Stack';
import type { Score } from '../../domain/exam/examScoring';
import { formatScorePercent } from '../../localization/format';
import { t } from '../../localization/translate';

/** The score on the questions that were new, which memorized answers cannot raise. */
export function UnseenScoreCard({ score }: { score: Score }) {
  const hasQuestions = score.questionCount > 0;
  return (
    <Card>
      <Row gap="md">
        <IconCircle icon="wand-magic-sparkles" />
        <Column shouldFill>
          <AppText role="heading" variant="heading">
            {t('exam.unseenTitle')}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {hasQuestions ? t('result.scoreLabel', { ...score }) : t('exam.noUnseen')}
          </AppText>
        </Column>
        {hasQuestions && <AppText variant="title">{formatScorePercent(score)}</AppText>}
      </Row>
    </Card>
  );
}
