import { useActions } from '../../hooks/useRuntime';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText, type AppTextProps } from './AppText';

interface HighlightedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  /** The search query whose words are marked. */
  query: string;
}

export function HighlightedText({ text, query, ...props }: HighlightedTextProps) {
  const styles = useStyles();
  const { splitAtMatches } = useActions('search');
  if (query === '') return <AppText {...props}>{text}</AppText>;
  return (
    <AppText {...props}>
      {splitAtMatches(text, query).map((segment, index) =>
        segment.isMatch ? (
          <AppText
            key={index}
            variant={props.variant}
            testID="search-highlight"
            style={styles.match}
          >
            {segment.text}
          </AppText>
        ) : (
          segment.text
        ),
      )}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  match: { backgroundColor: colors.action, color: colors.onAction },
}));
