import { splitAtKeyTerms } from '../domain/keyTerms';
import { AppText } from './ui/AppText';

/** Body text whose key terms are bold. */
export function KeyTermText({ text }: { text: string }) {
  return (
    <AppText>
      {splitAtKeyTerms(text).map((segment, index) =>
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
