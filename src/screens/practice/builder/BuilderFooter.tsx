import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Button, BUTTON_HEIGHT } from '../../../components/ui/Button';
import { ScreenFooter } from '../../../components/ui/Screen';
import { Row } from '../../../components/ui/Stack';
import type { QuestionOutline } from '../../../domain/contentModels';
import { getSampleSize } from '../../../domain/sampling';
import { useAppStore } from '../../../hooks/useRuntime';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useStartSession } from '../../../hooks/useStartSession';
import { formatInteger, t } from '../../../localization/translate';

/** Starts a session drawn from `questions`, or opens all of them with their answers. */
export function BuilderFooter({ questions }: { questions: readonly QuestionOutline[] }) {
  const navigation = useStackNavigation();
  const startSession = useStartSession();
  const length = useAppStore('preference', (state) => state.preferences.sessionLength);
  const questionCount = getSampleSize(questions.length, length);
  const startLabel =
    questionCount === questions.length
      ? t('practice.start', { count: questionCount })
      : t('builder.start', { questionCount, matchCount: formatInteger(questions.length) });

  return (
    <ScreenFooter>
      {questions.length === 0 ? (
        <View style={styles.message}>
          <AppText role="alert" variant="smallBold" isCentered>
            {t('builder.noMatch')}
          </AppText>
        </View>
      ) : (
        <Row shouldSpread>
          <Button
            variant="secondary"
            label={t('builder.skim')}
            onPress={() => navigation.push('Skim', { questionIds: questions.map(({ id }) => id) })}
            style={styles.skim}
          />
          <Button
            label={startLabel}
            onPress={() => startSession({ mode: 'custom', questions }, questionCount)}
            style={styles.start}
          />
        </Row>
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: BUTTON_HEIGHT, justifyContent: 'center' },
  skim: { flexGrow: 1, alignSelf: 'stretch' },
  start: { flexGrow: 100, flexBasis: 180 },
});
