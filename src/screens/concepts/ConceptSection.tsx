import type { ReactNode } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Stack';
import { useColors } from '../../hooks/useTheme';

const TONES = {
  plain: { fill: 'surface', icon: 'accent', text: 'text' },
  notice: { fill: 'noticeContainer', icon: 'onNoticeContainer', text: 'onNoticeContainer' },
} as const;

interface ConceptSectionProps {
  icon: string;
  title: string;
  tone?: keyof typeof TONES;
  children: ReactNode;
}

export function ConceptSection({ icon, title, tone = 'plain', children }: ConceptSectionProps) {
  const colors = useColors();
  const toneColors = TONES[tone];
  return (
    <Card color={toneColors.fill}>
      <Row>
        <Icon name={icon} color={colors[toneColors.icon]} />
        <AppText role="heading" variant="heading" color={toneColors.text}>
          {title}
        </AppText>
      </Row>
      {children}
    </Card>
  );
}
