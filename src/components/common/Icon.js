import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors } from '../../theme/useColors';

/** A decorative Ionicons glyph; the control around it carries the label. */
export default function Icon({ name, size = 22, color = 'text' }) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
