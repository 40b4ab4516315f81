import compact from 'lodash/compact';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { useGuardPress } from '../../../components/ui/DoubleTapGuard';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Stack';
import { SPACING } from '../../../constants/layout';
import type { CardStatus } from '../../../domain/concepts/cardStates';
import { isOftenExamined, type CardOutline } from '../../../domain/contentModels';
import { useEdition } from '../../../hooks/useLanguage';
import { createThemedStyles, useColors } from '../../../hooks/useTheme';
import { t } from '../../../localization/translate';
import { OftenExaminedBadge } from '../OftenExaminedBadge';

const STATUS_ICONS = {
  unread: { name: 'circle', color: 'textSecondary' },
  read: { name: 'circle-half-stroke', color: 'accent' },
  known: { name: 'circle-check', color: 'onCorrectContainer' },
} as const;

interface TopicCardRowProps {
  card: CardOutline;
  status: CardStatus;
  isSaved: boolean;
  isSelected: boolean;
  onOpen(conceptId: string): void;
}

export const TopicCardRow = memo(function TopicCardRow({
  card,
  status,
  isSaved,
  isSelected,
  onOpen,
}: TopicCardRowProps) {
  const styles = useStyles();
  const colors = useColors();
  const guardPress = useGuardPress();
  const { title } = useEdition().getCard(card);
  const icon = STATUS_ICONS[status];
  const label = compact([
    title,
    t(`cardStatus.${status}`),
    isSaved && t('topics.categories.saved'),
    isOftenExamined(card) && t('concepts.oftenExamined'),
    card.needsCheck && t('concepts.needsCheck'),
  ]).join(', ');

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      testID={isSelected ? 'selected-concept-row' : 'concept-row'}
      onPress={() => guardPress(() => onOpen(card.id))}
      style={({ pressed }) => [styles.row, (pressed || isSelected) && styles.highlighted]}
    >
      <View style={styles.content}>
        <Icon name={icon.name} color={colors[icon.color]} isOutlined={status === 'unread'} />
        <Row gap="xs" shouldFill shouldSpread>
          <AppText variant={isSelected ? 'smallBold' : 'small'} style={styles.title}>
            {title}
          </AppText>
          <OftenExaminedBadge card={card} />
          {card.needsCheck && (
            <Badge tone="notice" icon="triangle-exclamation" label={t('concepts.needsCheck')} />
          )}
        </Row>
        {isSaved && <Icon name="bookmark" color={colors.accent} size={13} />}
      </View>
    </Pressable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: SPACING.lg, backgroundColor: colors.surface },
  highlighted: { backgroundColor: colors.primaryContainer },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 48,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  // A badge wraps below the title only when it would leave the title less than this width.
  title: { flexGrow: 1, flexBasis: 170 },
}));
