import { useTheme } from './theme';

/** A field's ground and border, and the ring that a browser gives it on focus. */
export function useFieldInk(
  hasError: boolean,
): Record<'backgroundColor' | 'borderColor' | 'outlineColor', string> {
  const { colors } = useTheme();
  return {
    backgroundColor: colors.card,
    borderColor: hasError ? colors.bad : colors.edge,
    outlineColor: hasError ? colors.bad : colors.accent,
  };
}
