import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/libs/theme/tokens";

import { Text } from "./text";

type SectionHeaderProps = { title: string; trailing?: ReactNode };

export function SectionHeader({
  title,
  trailing,
}: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="label"
        color="secondaryText"
        style={styles.title}
      >
        {title}
      </Text>
      {trailing}
    </View>
  );
}

/** A note under a card. */
export function Footnote({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text variant="caption" color="secondaryText" style={styles.footnote}>
      {children}
    </Text>
  );
}

type SectionProps = Partial<SectionHeaderProps> & {
  footnote?: string;
  children: ReactNode;
};

export function Section({
  title,
  trailing,
  footnote,
  children,
}: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <SectionHeader title={title} trailing={trailing} />
      )}
      {children}
      {footnote !== undefined && <Footnote>{footnote}</Footnote>}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  title: { flex: 1 },
  footnote: { paddingHorizontal: SPACING.lg },
});
