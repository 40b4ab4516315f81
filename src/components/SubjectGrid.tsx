import { StyleSheet, View } from 'react-native';
import { SUBJECT_STYLES } from '../constants/subjectStyles';
import type { Subject } from '../domain/contentModels';
import { useIsTablet } from '../hooks/useDeviceLayout';
import { useEdition } from '../hooks/useLanguage';
import { useContent } from '../hooks/useRuntime';
import { AppText } from './ui/AppText';
import { PressableCard } from './ui/Card';
import { Grid } from './ui/Grid';
import { IconCircle } from './ui/IconCircle';
import { ProgressBar } from './ui/ProgressBar';
import { Row } from './ui/Stack';

const TRANSLUCENT_WHITE = 'rgba(255, 255, 255, 0.3)';
const DESCRIPTION_LINE_COUNT = 8;

export interface SubjectTileContent {
  /** The accessibility label. */
  label: string;
  caption: string;
  /** Shown between the name and the caption. */
  description?: string;
  /** Shown at the top right, with a bar at the bottom. */
  score?: { text: string; fraction: number };
}

interface SubjectGridProps {
  describeSubject(subject: Subject): SubjectTileContent;
  onSelect(subject: Subject): void;
}

export function SubjectGrid({ describeSubject, onSelect }: SubjectGridProps) {
  const isTablet = useIsTablet();
  const edition = useEdition();
  const { subjects } = useContent();
  return (
    <Grid minCellWidth={isTablet ? 170 : 136} columnCounts={[2, 3, 5]}>
      {subjects.map((subject) => {
        const { label, caption, description, score } = describeSubject(subject);
        const { color, onColor, icon } = SUBJECT_STYLES[subject.id];
        return (
          <PressableCard
            key={subject.id}
            label={label}
            onPress={() => onSelect(subject)}
            style={[styles.tile, { backgroundColor: color }]}
          >
            <Row shouldSpread>
              <IconCircle icon={icon} color={TRANSLUCENT_WHITE} onColor={onColor} />
              {score && (
                <AppText variant="captionBold" style={{ color: onColor }}>
                  {score.text}
                </AppText>
              )}
            </Row>
            <View style={styles.titles}>
              <AppText variant="heading" style={{ color: onColor }}>
                {edition.getSubjectName(subject.id)}
              </AppText>
              {description && (
                <AppText
                  variant="caption"
                  numberOfLines={DESCRIPTION_LINE_COUNT}
                  style={{ color: onColor }}
                >
                  {description}
                </AppText>
              )}
            </View>
            <AppText variant="captionBold" style={{ color: onColor }}>
              {caption}
            </AppText>
            {score && (
              <ProgressBar
                fraction={score.fraction}
                color={onColor}
                trackColor={TRANSLUCENT_WHITE}
              />
            )}
          </PressableCard>
        );
      })}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: 14, gap: 6 },
  titles: { flexGrow: 1, gap: 6 },
});
