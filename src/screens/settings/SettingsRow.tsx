import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { List } from 'react-native-paper';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconCircle } from '../../components/ui/IconCircle';
import { SPACING } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';

interface SettingsRowProps {
  title: string;
  description: string;
  icon?: string;
  isDestructive?: boolean;
  onPress(): void;
}

export function SettingsRow({
  title,
  description,
  icon,
  isDestructive,
  onPress,
}: SettingsRowProps) {
  const colors = useColors();
  const iconColors = isDestructive && {
    color: colors.wrongContainer,
    onColor: colors.onWrongContainer,
  };
  return (
    <List.Item
      role="button"
      aria-label={`${title}, ${description}`}
      onPress={onPress}
      // Paper's own title and description are cut off after a fixed number of lines.
      title={() => (
        <AppText variant="bodyBold" color={isDestructive ? 'onWrongContainer' : 'text'}>
          {title}
        </AppText>
      )}
      description={() => (
        <AppText variant="small" color="textSecondary">
          {description}
        </AppText>
      )}
      left={() => icon && <IconCircle icon={icon} {...iconColors} />}
      right={() => <Icon name="chevron-right" color={colors.textSecondary} size={14} />}
      style={styles.item}
      containerStyle={styles.row}
      contentStyle={styles.texts}
    />
  );
}

/** A card whose rows extend to its edges. */
export function SettingsGroup({ children }: { children: ReactNode }) {
  return <Card style={styles.group}>{children}</Card>;
}

export function SettingsHeading({ title }: { title: string }) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingLeft: SPACING.lg, paddingRight: SPACING.lg },
  row: { alignItems: 'center', gap: SPACING.md },
  texts: { flexBasis: 0, paddingLeft: 0 },
  group: { padding: 0, gap: 0, overflow: 'hidden' },
  heading: { paddingTop: SPACING.xs },
});
