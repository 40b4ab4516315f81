import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Mascot, type MascotMood } from '../../components/ui/Mascot';
import { Row } from '../../components/ui/Stack';
import { StatTiles } from '../../components/ui/StatTiles';
import { RADIUS, SPACING } from '../../constants/layout';
import { formatDuration, formatScorePercent } from '../../localization/format';
import { formatInteger, t } from '../../localization/translate';
import { ScoreRing } from './ScoreRing';

interface ScoreCardProps {
  headline?: string;
  /** Gives the ring the colour of a failed exam. */
  isFailing?: boolean;
  mood: MascotMood;
  correctCount: number;
  questionCount: number;
  activeMs: number;
  /** Shown below the headline. */
  children?: ReactNode;
}

export function ScoreCard({
  headline,
  isFailing,
  mood,
  correctCount,
  questionCount,
  activeMs,
  children,
}: ScoreCardProps) {
  const stats = [
    {
      label: t('result.score'),
      value: formatScorePercent({ correctCount, questionCount }),
    },
    { label: t('result.time'), value: formatDuration(activeMs) },
    { label: t('result.missed'), value: formatInteger(questionCount - correctCount) },
  ];
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <ScoreRing
          correctCount={correctCount}
          questionCount={questionCount}
          isFailing={isFailing}
        />
        <Mascot size={92} mood={mood} />
      </Row>
      {headline && (
        <AppText role="heading" variant="display" isCentered>
          {headline}
        </AppText>
      )}
      {children}
      <StatTiles variant="tinted" stats={stats} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.xl,
    borderRadius: RADIUS.questionCard,
  },
});
