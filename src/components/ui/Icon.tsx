import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import { memo } from 'react';

interface IconProps {
  /** A FontAwesome6 icon name. */
  name: string;
  color: string;
  size?: number;
  isOutlined?: boolean;
}

/** Decorative: the control that contains the icon carries the accessibility label. */
export const Icon = memo(function Icon({ name, color, size = 16, isOutlined = false }: IconProps) {
  return <FontAwesome6 name={name} color={color} size={size} solid={!isOutlined} aria-hidden />;
});
