import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createStyleHook } from "@/libs/theme/theme";
import { MAX_FONT_SCALES, RADII, SIZES, SPACING } from "@/libs/theme/tokens";

import { Glass } from "./glass";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { Input, type InputProps } from "./text-field";

type SearchFieldProps = InputProps & {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  /** Replaces the magnifier. */
  leading?: ReactNode;
  /** Shown while the field is empty; the clear button replaces it. */
  trailing?: ReactNode;
  variant?: "surface" | "glass";
};

export function SearchField({
  leading,
  trailing,
  variant = "surface",
  ...inputProps
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const Background = variant === "glass" ? Glass : View;
  return (
    <Background style={[styles.field, styles[variant]]}>
      {leading ?? <Icon name="magnify" color="secondaryText" />}
      <Input
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_FONT_SCALES.large}
        {...inputProps}
      />
      {inputProps.value === "" ? (
        trailing
      ) : (
        <IconButton
          variant="plain"
          icon="close-circle"
          color="secondaryText"
          label={t("clear")}
          onPress={() => inputProps.onChangeText("")}
        />
      )}
    </Background>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: {
    minHeight: SIZES.touchTarget + SPACING.xs,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  surface: { borderRadius: RADII.card, backgroundColor: colors.surface },
  glass: { borderRadius: RADII.full },
}));
