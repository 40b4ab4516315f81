import { Text } from 'react-native';
import { splitAtMatches } from '../../domain/search/searchHighlights';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText, type AppTextProps } from './AppText';

interface HighlightedTextProps extends Omit<AppTextProps, 'children'> {
  text: string;
  /** The search query whose words are marked. */
  query: string;
}

export function HighlightedText({ text, query, ...props }: HighlightedTextProps) {
  const styles = useStyles();
  if (query === '') return <AppText {...props}>{text}</AppText>;
  return (
    <AppText {...props}>
      {splitAtMatches(text, query).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} testID="search-highlight" style={styles.match}>
            {segment.text}
          </Text>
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
