import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { RADIUS, SPACING } from '../../constants/layout';
import { PAGE_PALETTES } from '../../domain/notes/noteStyles';
import { NOTE_BACKGROUNDS, NOTE_PAPERS, type PaperSettings } from '../../domain/notes/noteModels';
import { MINIATURE_PATTERN_EMPHASIS } from '../../domain/notes/pageDescription';
import { createThemedStyles } from '../../hooks/useTheme';
import { t } from '../../localization/translate';
import { AppText } from '../ui/AppText';
import { SpringPressable } from '../ui/SpringPressable';
import { Column } from '../ui/Stack';
import { PaperPattern } from './PaperPattern';

// A part of the page that starts between two lines of every pattern.
const SAMPLE_VIEW_BOX = '12 60 240 120';

interface PaperOptionProps extends PaperSettings {
  label: string;
  isSelected: boolean;
  onSelect(): void;
}

function PaperOption({ label, isSelected, onSelect, paper, background }: PaperOptionProps) {
  const styles = useStyles();
  return (
    <SpringPressable
      role="radio"
      aria-checked={isSelected}
      label={label}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <View style={[styles.sample, { backgroundColor: PAGE_PALETTES[background].page }]}>
        <Svg
          width="100%"
          height="100%"
          viewBox={SAMPLE_VIEW_BOX}
          preserveAspectRatio="xMidYMid slice"
          style={StyleSheet.absoluteFill}
          aria-hidden
        >
          <PaperPattern
            paper={paper}
            background={background}
            emphasis={MINIATURE_PATTERN_EMPHASIS}
          />
        </Svg>
      </View>
      <AppText variant={isSelected ? 'smallBold' : 'small'} isCentered>
        {label}
      </AppText>
    </SpringPressable>
  );
}

interface PaperFieldsProps {
  settings: PaperSettings;
  onChange(settings: PaperSettings): void;
}

/** The choice of paper and background. Each option previews the page that it would give. */
export function PaperFields({ settings: { paper, background }, onChange }: PaperFieldsProps) {
  const styles = useStyles();
  return (
    <>
      <Column gap="xs">
        <AppText variant="smallBold">{t('notes.paper')}</AppText>
        <View role="radiogroup" aria-label={t('notes.paper')} style={styles.group}>
          {NOTE_PAPERS.map((option) => (
            <PaperOption
              key={option}
              label={t(`notes.papers.${option}`)}
              paper={option}
              background={background}
              isSelected={option === paper}
              onSelect={() => onChange({ paper: option, background })}
            />
          ))}
        </View>
      </Column>
      <Column gap="xs">
        <AppText variant="smallBold">{t('notes.background')}</AppText>
        <View role="radiogroup" aria-label={t('notes.background')} style={styles.group}>
          {NOTE_BACKGROUNDS.map((option) => (
            <PaperOption
              key={option}
              label={t(`notes.backgrounds.${option}`)}
              paper={paper}
              background={option}
              isSelected={option === background}
              onSelect={() => onChange({ paper, background: option })}
            />
          ))}
        </View>
      </Column>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    minWidth: '21%',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.primaryContainer },
  sample: { height: 44, borderRadius: 10, overflow: 'hidden' },
}));
