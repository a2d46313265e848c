import { type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps, View } from "react-native";

import { useAnnouncement } from "@/hooks/ui/use-announcement";
import { createStyleHook, useTheme } from "@/libs/theme/theme";
import {
  MAX_FONT_SCALES,
  RADII,
  SIZES,
  SPACING,
  TYPOGRAPHY,
} from "@/libs/theme/tokens";

import { Text } from "./text";

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A themed `TextInput` without a frame. */
export function Input({ style, ...props }: InputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      placeholderTextColor={colors.secondaryText}
      selectionColor={colors.primary}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={MAX_FONT_SCALES.regular}
      style={[styles.input, style]}
      {...props}
    />
  );
}

export type TextFieldProps = InputProps & {
  label: string;
  error?: string | null;
  hint?: string;
  prefix?: string;
  trailing?: ReactNode;
};

export function TextField({
  label,
  error,
  hint,
  prefix,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error ?? null);
  return (
    <View style={styles.field}>
      <Text
        aria-hidden
        variant="label"
        color="secondaryText"
        style={styles.note}
      >
        {label}
      </Text>
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          Boolean(trailing) && styles.withTrailing,
        ]}
      >
        {prefix !== undefined && <Text color="secondaryText">{prefix}</Text>}
        <Input
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {error ? (
        <Text
          role="alert"
          aria-live="polite"
          variant="caption"
          color="error"
          style={styles.note}
        >
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text variant="caption" color="secondaryText" style={styles.note}>
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  input: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    padding: 0,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
  field: { gap: SPACING.xs + SPACING.xxs },
  frame: {
    minHeight: SIZES.button,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.input,
    borderWidth: SIZES.border,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error },
  withTrailing: { paddingRight: SPACING.xs },
  note: { paddingHorizontal: SPACING.lg },
}));
