import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { radius, space, typeScale } from '@/constants/theme';

import { Column } from './Layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { useAnnouncement } from './useAnnouncement';
import { useFieldInk } from './useFieldInk';

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string | null;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, style, ...rest }: TextFieldProps): ReactNode {
  const { colors, scheme } = useTheme();
  const ink = useFieldInk(!!error);
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <Text variant="label" color="secondary">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={2}
        style={[styles.input, { color: colors.text }, ink, style]}
        {...rest}
      />
      {error ? (
        <Text role="alert" variant="caption" color="bad">
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typeScale.field,
    minHeight: 52,
    borderWidth: 1,
    borderRadius: radius.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
