import { View } from 'react-native';
import { SHADOWS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Touchable } from './Touchable';

export function Card({ padded = true, style, ...containerProps }) {
  const { tw } = useTheme();
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      style={[
        tw.style('rounded-card border border-border bg-surface', padded && 'p-3.5'),
        SHADOWS.card,
        style,
      ]}
      {...containerProps}
    />
  );
}
