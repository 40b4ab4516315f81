import { StyleSheet } from 'react-native';
import { AppScrollView } from '../../components/ui/AppScrollView';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { FieldCard } from '../../components/ui/FieldCard';
import { Mascot } from '../../components/ui/Mascot';
import { Screen, ScreenFooter, screenStyles } from '../../components/ui/Screen';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SpringPressable } from '../../components/ui/SpringPressable';
import { Column } from '../../components/ui/Stack';
import { SPACING, TOUCH_TARGET } from '../../constants/layout';
import { LANGUAGES } from '../../domain/language';
import { useLanguage } from '../../hooks/useLanguage';
import { useActions } from '../../hooks/useRuntime';
import { t } from '../../localization/translate';
import { DailyGoalField, ExamDateField } from './GoalFields';

/** Each choice is stored at once, because a change of language mounts the screen again. */
export function OnboardingScreen() {
  const language = useLanguage();
  const { setPreference } = useActions('preference');
  const finishOnboarding = () => setPreference('onboarding', 'done');
  return (
    <Screen>
      <AppScrollView contentContainerStyle={[screenStyles.content, styles.content]}>
        <SpringPressable
          label={t('onboarding.skip')}
          onPress={finishOnboarding}
          style={styles.skip}
        >
          <AppText variant="smallBold">{t('onboarding.skip')}</AppText>
        </SpringPressable>
        <Column gap="xs" style={styles.introduction}>
          <Mascot size={120} />
          <AppText role="heading" variant="title" isCentered>
            {t('onboarding.title')}
          </AppText>
          <AppText variant="small" color="textSecondary" isCentered>
            {t('onboarding.subtitle')}
          </AppText>
        </Column>
        <FieldCard title={t('settings.languageHeading')}>
          <SegmentedControl
            label={t('settings.languageHeading')}
            values={LANGUAGES}
            selectedValue={language}
            getLabel={(value) => t(`settings.languages.${value}`)}
            onSelect={(value) => setPreference('language', value)}
          />
        </FieldCard>
        <ExamDateField />
        <DailyGoalField />
      </AppScrollView>
      <ScreenFooter>
        <Button label={t('onboarding.start')} onPress={finishOnboarding} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.sm },
  skip: {
    alignSelf: 'flex-end',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.sm,
  },
  introduction: { alignItems: 'center' },
});
