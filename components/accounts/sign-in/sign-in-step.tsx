import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/libs/theme/tokens";

import { ErrorBanner } from "../../ui/error-banner";
import { Screen } from "../../ui/screen";
import { Text } from "../../ui/text";

type SignInStepProps = {
  title: string;
  message: string;
  error: Error | null;
  footer: ReactNode;
  children: ReactNode;
};

/** The layout of each screen after the choice of a method. */
export function SignInStep({
  title,
  message,
  error,
  footer,
  children,
}: SignInStepProps): ReactNode {
  return (
    <Screen title={title} footer={footer}>
      <Text color="secondaryText">{message}</Text>
      <View style={styles.fields}>{children}</View>
      <ErrorBanner error={error} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg, paddingTop: SPACING.sm },
});
