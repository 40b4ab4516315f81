import { StyleSheet } from 'react-native';
import { PaperFields } from '../../components/notes/PaperFields';
import { AppText } from '../../components/ui/AppText';
import { Dialog } from '../../components/ui/Dialog';
import { Icon } from '../../components/ui/Icon';
import { SpringPressable } from '../../components/ui/SpringPressable';
import { Column } from '../../components/ui/Stack';
import { RADIUS, SPACING } from '../../constants/layout';
import type { Note } from '../../domain/notes/noteModels';
import { useActions, useAppStore } from '../../hooks/useRuntime';
import { useColors } from '../../hooks/useTheme';
import { t } from '../../localization/translate';

function PalmRejectionSwitch() {
  const colors = useColors();
  const isEnabled = useAppStore('preference', (state) => state.preferences.isPalmRejectionEnabled);
  const { setPreference } = useActions('preference');
  return (
    <SpringPressable
      role="switch"
      aria-checked={isEnabled}
      label={t('notes.palmRejection')}
      accessibilityHint={t('notes.palmRejectionHint')}
      onPress={() => setPreference('isPalmRejectionEnabled', !isEnabled)}
      style={[styles.switchRow, { backgroundColor: colors.surfaceMuted }]}
    >
      <Column shouldFill>
        <AppText variant="bodyBold">{t('notes.palmRejection')}</AppText>
        <AppText variant="small" color="textSecondary">
          {t('notes.palmRejectionHint')}
        </AppText>
      </Column>
      <Icon
        name={isEnabled ? 'toggle-on' : 'toggle-off'}
        color={isEnabled ? colors.accent : colors.textSecondary}
        size={38}
      />
    </SpringPressable>
  );
}

export function PageSettingsDialog({ note, onClose }: { note: Note; onClose(): void }) {
  const { updateNote } = useActions('note');
  return (
    <Dialog title={t('notes.settings')} closeLabel={t('notes.done')} onClose={onClose}>
      <PaperFields settings={note} onChange={(settings) => updateNote(note.id, settings)} />
      <PalmRejectionSwitch />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  switchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
});
