import {
  CODE_LENGTH,
  extractCode,
} from "@notinha/domain/accounts/sign-in-code";
import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { createStyleHook } from "@/libs/theme/theme";
import { RADII, SIZES, SPACING } from "@/libs/theme/tokens";

import { Text } from "../../ui/text";
import { Input } from "../../ui/text-field";

/** iOS does not send touches to a view whose opacity is below 0.01. */
const HIDDEN_INPUT_OPACITY = 0.02;

type CodeFieldProps = {
  label: string;
  code: string;
  isInvalid: boolean;
  autoComplete: "one-time-code" | "sms-otp";
  onChangeCode: (code: string) => void;
};

/** One real input lies over the boxes, so that autofill, paste and screen readers work. */
export function CodeField({
  label,
  code,
  isInvalid,
  autoComplete,
  onChangeCode,
}: CodeFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {range(CODE_LENGTH).map((index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === code.length && styles.currentBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <Text variant="heading">{code[index]}</Text>
          </View>
        ))}
      </View>
      <Input
        aria-label={label}
        value={code}
        onChangeText={(text) => onChangeCode(extractCode(text))}
        inputMode="numeric"
        autoComplete={autoComplete}
        textContentType="oneTimeCode"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  boxes: { flexDirection: "row", gap: SPACING.sm },
  box: {
    flex: 1,
    minHeight: SIZES.row,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.input,
    borderWidth: SIZES.thickBorder,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  currentBox: { borderColor: colors.primary },
  invalidBox: { borderColor: colors.error },
  input: { opacity: HIDDEN_INPUT_OPACITY, color: "transparent" },
}));
