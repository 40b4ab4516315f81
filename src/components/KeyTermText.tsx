import { splitAtKeyTerms } from '../domain/keyTerms';
import { useIsRecalling } from './recall/RecallContext';
import { RecallSentence } from './recall/RecallSentence';
import { AppText } from './ui/AppText';

/** Body text whose key terms are bold, or hidden in recall mode. */
export function KeyTermText({ text }: { text: string }) {
  const isRecalling = useIsRecalling();
  const segments = splitAtKeyTerms(text);
  if (isRecalling && segments.some(({ isKeyTerm }) => isKeyTerm))
    return <RecallSentence segments={segments} />;
  return (
    <AppText>
      {segments.map((segment, index) =>
        segment.isKeyTerm ? (
          <AppText key={index} variant="bodyBold" color="onPrimaryContainer" testID="key-term">
            {segment.text}
          </AppText>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}
