import compact from 'lodash/compact';
import { MemoText } from '../../components/annotation/MemoText';
import { LoadingState } from '../../components/LoadingState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { AppList } from '../../components/ui/AppList';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Screen, ScreenFooter, screenStyles } from '../../components/ui/Screen';
import { Column, Row } from '../../components/ui/Stack';
import type { ErrorMark } from '../../domain/annotations';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useEdition } from '../../hooks/useLanguage';
import { useActions, useRuntime } from '../../hooks/useRuntime';
import { t } from '../../localization/translate';
import { buildErrorMarksQuery } from '../../stores/annotations/annotationQueries';

function MarkRow({ mark: { refId, memo }, title }: { mark: ErrorMark; title: string }) {
  const { setErrorMark } = useActions('annotation');
  const { showNotice } = useActions('notice');

  function removeMark() {
    setErrorMark(refId, false);
    showNotice(t('errorMarks.removed'), () => setErrorMark(refId, true));
  }

  return (
    <Card>
      <Row>
        <Column shouldFill>
          <AppText variant="smallBold">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {refId}
          </AppText>
        </Column>
        <IconButton
          icon="xmark"
          variant="muted"
          label={t('errorMarks.remove', { title })}
          onPress={removeMark}
        />
      </Row>
      <MemoText memo={memo} />
    </Card>
  );
}

function MarkList({ marks }: { marks: readonly ErrorMark[] }) {
  const { services, content } = useRuntime();
  const edition = useEdition();
  const { showNotice } = useActions('notice');

  function getTitle({ refId }: ErrorMark): string {
    const card = content.findCard(refId);
    if (card) return edition.getCard(card).title;
    const question = content.findQuestion(refId);
    return question ? edition.getQuestion(question).stem : t('errorMarks.unavailable');
  }

  async function shareMarks() {
    const heading = t('errorMarks.shareHeading', {
      appVersion: services.appVersion,
      contentVersion: content.meta.version,
    });
    const entries = marks.map((mark) =>
      compact([`${mark.refId}: ${getTitle(mark)}`, mark.memo]).join('\n'),
    );
    await services
      .shareText([heading, ...entries].join('\n\n'))
      .catch(() => showNotice(t('errors.share')));
  }

  if (marks.length === 0) {
    return <EmptyState title={t('errorMarks.emptyTitle')} message={t('errorMarks.emptyMessage')} />;
  }
  return (
    <>
      <AppList
        data={marks}
        keyExtractor={(mark) => mark.refId}
        renderItem={({ item: mark }) => <MarkRow mark={mark} title={getTitle(mark)} />}
        contentContainerStyle={screenStyles.content}
      />
      <ScreenFooter>
        <Button icon="share-nodes" label={t('errorMarks.share')} onPress={shareMarks} />
      </ScreenFooter>
    </>
  );
}

export function ErrorMarksScreen() {
  const query = useDatabaseQuery(buildErrorMarksQuery);
  return (
    <Screen>
      <ScreenHeader title={t('errorMarks.title')} subtitle={t('errorMarks.shareHint')} />
      {query.data ? <MarkList marks={query.data} /> : <LoadingState query={query} />}
    </Screen>
  );
}
