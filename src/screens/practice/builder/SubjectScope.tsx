import intersection from 'lodash/intersection';
import sumBy from 'lodash/sumBy';
import { useState } from 'react';
import { View } from 'react-native';
import { SubjectDot } from '../../../components/SubjectDot';
import { CheckboxRow, type CheckState } from '../../../components/ui/CheckboxRow';
import { IconButton } from '../../../components/ui/IconButton';
import { Column, Row } from '../../../components/ui/Stack';
import { SPACING, TOUCH_TARGET } from '../../../constants/layout';
import type { SubjectId } from '../../../domain/contentModels';
import { toggleTopics } from '../../../domain/practice/questionSelection';
import { useEdition } from '../../../hooks/useLanguage';
import { useContent } from '../../../hooks/useRuntime';
import { createThemedStyles } from '../../../hooks/useTheme';
import { t } from '../../../localization/translate';

export interface ScopeProps {
  /** The selected topics of all subjects. */
  topicIds: readonly string[];
  topicCounts: ReadonlyMap<string, number>;
  onChange(topicIds: readonly string[]): void;
}

function getCheckState(
  subjectTopicIds: readonly string[],
  topicIds: readonly string[],
): CheckState {
  const selectedCount = intersection(subjectTopicIds, topicIds).length;
  if (selectedCount === 0) return false;
  return selectedCount === subjectTopicIds.length ? true : 'mixed';
}

/** A subject's checkbox, which expands to one checkbox per topic. */
export function SubjectScope({
  subjectId,
  topicIds,
  topicCounts,
  onChange,
}: ScopeProps & { subjectId: SubjectId }) {
  const styles = useStyles();
  const edition = useEdition();
  const topics = useContent().listSubjectTopics(subjectId);
  const [isExpanded, setIsExpanded] = useState(false);
  const subjectTopicIds = topics.map(({ id }) => id);
  const name = edition.getSubjectName(subjectId);
  const getCount = (topicId: string) => topicCounts.get(topicId) ?? 0;

  return (
    <View style={styles.subject}>
      <Row gap="xs">
        <Column shouldFill>
          <CheckboxRow
            title={name}
            questionCount={sumBy(subjectTopicIds, getCount)}
            checked={getCheckState(subjectTopicIds, topicIds)}
            onToggle={() => onChange(toggleTopics(topicIds, subjectTopicIds))}
          >
            <SubjectDot subjectId={subjectId} size={26} />
          </CheckboxRow>
        </Column>
        <IconButton
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t('builder.showTopics', { name })}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.expandButton}
        />
      </Row>
      {isExpanded && (
        <View style={styles.topics}>
          {topics.map((topic) => (
            <CheckboxRow
              key={topic.id}
              title={edition.getTopicName(topic)}
              questionCount={getCount(topic.id)}
              checked={topicIds.includes(topic.id)}
              onToggle={() => onChange(toggleTopics(topicIds, [topic.id]))}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  subject: { borderTopWidth: 1, borderTopColor: colors.border, paddingVertical: 2 },
  expandButton: { marginRight: -SPACING.md },
  // Aligns the topics' counts with the subject's.
  topics: { paddingLeft: SPACING.xl + SPACING.sm, paddingRight: TOUCH_TARGET - SPACING.sm },
}));
