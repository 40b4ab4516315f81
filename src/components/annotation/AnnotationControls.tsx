import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useActions } from '../../hooks/useRuntime';
import { t } from '../../localization/translate';
import { buildAnnotationQuery } from '../../stores/annotations/annotationQueries';
import { Row } from '../ui/Stack';
import { TextButton } from '../ui/TextButton';
import { MemoDialog } from './MemoDialog';
import { MemoText } from './MemoText';

/** The user's memo and "looks wrong" mark on the concept card or question `refId`. */
export function AnnotationControls({ refId }: { refId: string }) {
  const { data: annotation, isError, refetch } = useDatabaseQuery(buildAnnotationQuery, refId);
  const { setErrorMark, discardDisplacedMemos } = useActions('annotation');
  const { showNotice } = useActions('notice');
  const [isEditing, setIsEditing] = useState(false);
  const { memo = '', displacedMemos = [], isMarked = false } = annotation ?? {};

  function toggleMark() {
    setErrorMark(refId, !isMarked);
    if (!isMarked) showNotice(t('annotation.marked'));
  }

  if (!annotation && isError) {
    return <TextButton icon="rotate-right" label={t('annotation.reload')} onPress={refetch} />;
  }
  return (
    <View>
      <MemoText memo={memo} />
      {displacedMemos.map((text, index) => (
        <MemoText key={index} memo={t('annotation.displacedMemo', { text })} />
      ))}
      {displacedMemos.length > 0 && (
        <TextButton
          icon="trash-can"
          label={t('annotation.discardDisplaced')}
          onPress={() => discardDisplacedMemos(refId)}
        />
      )}
      <Row shouldSpread style={styles.buttons}>
        <TextButton
          icon="pen-to-square"
          label={t(memo === '' ? 'annotation.addMemo' : 'annotation.editMemo')}
          disabled={!annotation}
          onPress={() => setIsEditing(true)}
        />
        <TextButton
          icon={isMarked ? 'circle-exclamation' : 'circle-question'}
          isOutlined={!isMarked}
          color={isMarked ? 'onWrongContainer' : 'textSecondary'}
          role="checkbox"
          aria-checked={isMarked}
          label={t('annotation.mark')}
          disabled={!annotation}
          onPress={toggleMark}
        />
      </Row>
      {isEditing && (
        <MemoDialog refId={refId} initialMemo={memo} onClose={() => setIsEditing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { rowGap: 0, marginBottom: -SPACING.sm } });
