import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../hooks/useTheme';

/** A decorative icon; the enclosing control carries the accessibility label. */
export function Icon({ name, size = 20, tone = 'text', color, style }) {
  const { colors } = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={color ?? colors[tone]} style={style} />
  );
}
