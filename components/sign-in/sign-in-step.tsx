import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useErrorMessage } from "@/hooks/ui/use-error-message";
import { SPACING } from "@/libs/theme/tokens";

import { Banner } from "../ui/banner";
import { Screen } from "../ui/screen";
import { Text } from "../ui/text";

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
  const getErrorMessage = useErrorMessage();
  return (
    <Screen title={title} footer={footer}>
      <Text color="secondaryText">{message}</Text>
      <View style={styles.fields}>{children}</View>
      {error && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          title={getErrorMessage(error)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.lg, paddingTop: SPACING.sm },
});
