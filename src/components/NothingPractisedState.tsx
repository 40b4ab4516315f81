import { useStackNavigation } from '../hooks/useStackNavigation';
import { t } from '../localization/translate';
import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';

/** The empty state of a screen that fills up as the user practises. */
export function NothingPractisedState({ title, message }: { title: string; message: string }) {
  const navigation = useStackNavigation();
  return (
    <EmptyState title={title} message={message}>
      <Button
        label={t('common.goToPractice')}
        onPress={() => navigation.navigate('PracticeTab', { screen: 'PracticeHome', pop: true })}
      />
    </EmptyState>
  );
}
