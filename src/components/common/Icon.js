import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { usePalette } from '../../hooks/usePalette';

/** Decoration only: the control around it carries the name. `color` is a palette name or a colour. */
export const Icon = memo(function Icon({ name, size = 20, color = 'ink' }) {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={palette[color] ?? color} aria-hidden />;
});
