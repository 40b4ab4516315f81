import { ScreenHeader } from '../../components/ScreenHeader';
import { AppScrollView } from '../../components/ui/AppScrollView';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Screen, screenStyles } from '../../components/ui/Screen';
import { splitParagraphs } from '../../content/licences';
import type { ScreenProps } from '../../navigation/routes';

export function LicenceTextScreen({ route }: ScreenProps<'LicenceText'>) {
  const { name, licence, text } = route.params;
  return (
    <Screen>
      <ScreenHeader title={name} subtitle={licence} />
      {/* The text has no control that a hardware keyboard could focus in order to scroll. */}
      <AppScrollView key={name} tabIndex={0} contentContainerStyle={screenStyles.content}>
        <Card>
          {splitParagraphs(text).map((paragraph, index) => (
            <AppText key={index} variant="small" selectable>
              {paragraph}
            </AppText>
          ))}
        </Card>
      </AppScrollView>
    </Screen>
  );
}
