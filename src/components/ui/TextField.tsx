import { View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { RADIUS, SPACING } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';

interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'theme'> {
  label: string;
  errorMessage?: string;
}

export function TextField({ label, errorMessage, ...props }: TextFieldProps) {
  const styles = useStyles();
  useAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      <AppText variant="smallBold">{label}</AppText>
      <TextInput
        {...props}
        mode="outlined"
        aria-label={label}
        error={errorMessage !== undefined}
        outlineStyle={styles.outline}
        style={styles.input}
      />
      {errorMessage !== undefined && (
        <AppText role="alert" variant="small" color="onWrongContainer">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.xs },
  outline: { borderRadius: RADIUS.control },
  input: { backgroundColor: colors.surface },
}));
