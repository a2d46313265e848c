import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import {
  Pressable,
  StyleSheet,
  Text,
  TextInput,
  type TextInputProps,
  View,
} from "react-native";

/** The panel is always dark, so that it cannot be mistaken for a screen of the app. */
export const PANEL_COLORS = {
  background: "#14161C",
  surface: "#20232C",
  control: "#333846",
  text: "#F4F5F8",
  secondaryText: "#A9AFC0",
  accent: "#A8B8FF",
  error: "#FF8A84",
};

export function PanelSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.section}>
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function PanelRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

export function PanelText({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text selectable style={styles.text}>
      {children}
    </Text>
  );
}

/** A button that is disabled while `onPress` runs, and shows the error that it throws. */
export function PanelButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => unknown;
}): ReactNode {
  const action = useMutation({ mutationFn: async () => onPress() });
  return (
    <View style={styles.field}>
      <Pressable
        role="button"
        disabled={action.isPending}
        onPress={() => action.mutate()}
        style={({ pressed }) => [
          styles.control,
          (pressed || action.isPending) && styles.pressed,
        ]}
      >
        <Text style={styles.label}>{label}</Text>
      </Pressable>
      {action.error && (
        <Text role="alert" style={styles.error}>
          {action.error.message}
        </Text>
      )}
    </View>
  );
}

export function PanelChoice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.field}>
      <PanelText>{label}</PanelText>
      <PanelRow>
        {options.map((option) => (
          <Pressable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[styles.control, option === value && styles.selected]}
          >
            <Text
              style={[styles.label, option === value && styles.selectedLabel]}
            >
              {option}
            </Text>
          </Pressable>
        ))}
      </PanelRow>
    </View>
  );
}

export function PanelInput({
  label,
  ...inputProps
}: { label: string } & TextInputProps): ReactNode {
  return (
    <View style={styles.field}>
      <PanelText>{label}</PanelText>
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        placeholderTextColor={PANEL_COLORS.secondaryText}
        style={styles.input}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: 12,
    padding: 16,
    borderRadius: 16,
    backgroundColor: PANEL_COLORS.surface,
  },
  title: { color: PANEL_COLORS.text, fontSize: 17, fontWeight: "700" },
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  field: { gap: 6, maxWidth: "100%" },
  text: { color: PANEL_COLORS.secondaryText, fontSize: 13, lineHeight: 18 },
  control: {
    minHeight: 44,
    justifyContent: "center",
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 10,
    backgroundColor: PANEL_COLORS.control,
  },
  pressed: { opacity: 0.5 },
  selected: { backgroundColor: PANEL_COLORS.accent },
  label: { color: PANEL_COLORS.text, fontSize: 14, fontWeight: "600" },
  selectedLabel: { color: PANEL_COLORS.background },
  input: {
    minHeight: 44,
    padding: 12,
    borderRadius: 10,
    backgroundColor: PANEL_COLORS.background,
    color: PANEL_COLORS.text,
    fontSize: 14,
  },
  error: { color: PANEL_COLORS.error, fontSize: 13 },
});
