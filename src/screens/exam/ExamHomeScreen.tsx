import { LoadingState } from '../../components/LoadingState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { AppList } from '../../components/ui/AppList';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Mascot } from '../../components/ui/Mascot';
import { Screen, screenStyles } from '../../components/ui/Screen';
import { Column, Row } from '../../components/ui/Stack';
import { ROWS_BELOW_HEADER_COUNT } from '../../constants/layout';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { buildExamHistoryQuery } from '../../stores/exam/examQueries';
import { t } from '../../localization/translate';
import { ExamResultRow } from './ExamResultRow';
import { NewExamCard } from './NewExamCard';
import { UnfinishedExamCard } from './UnfinishedExamCard';

function NoResultsCard() {
  return (
    <Card>
      <Row gap="md">
        <Mascot size={56} mood="thinking" />
        <AppText variant="small" color="textSecondary">
          {t('exam.noResults')}
        </AppText>
      </Row>
    </Card>
  );
}

export function ExamHomeScreen() {
  const query = useDatabaseQuery(buildExamHistoryQuery);
  const history = query.data;
  return (
    <Screen>
      <ScreenHeader title={t('practice.modes.exam')} />
      {!history || query.isError ? (
        <LoadingState query={query} />
      ) : (
        <AppList
          data={history.results}
          initialNumToRender={ROWS_BELOW_HEADER_COUNT}
          keyExtractor={(result) => result.sessionId}
          contentContainerStyle={screenStyles.content}
          ListHeaderComponent={
            <Column gap="md">
              {history.unfinishedIds.map((sessionId) => (
                <UnfinishedExamCard key={sessionId} sessionId={sessionId} />
              ))}
              {history.unfinishedIds.length === 0 && <NewExamCard />}
              <AppText role="heading" variant="title">
                {t('exam.earlierResults')}
              </AppText>
            </Column>
          }
          ListEmptyComponent={NoResultsCard}
          renderItem={({ item }) => <ExamResultRow result={item} />}
        />
      )}
    </Screen>
  );
}
