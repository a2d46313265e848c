import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/libs/theme/tokens";

import { Button, type ButtonProps } from "./button";
import type { IconName } from "./icon";
import { Illustration, type IllustrationName } from "./illustration";
import { Text } from "./text";

type EmptyStateProps = {
  illustration: IllustrationName;
  icon?: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
};

export function EmptyState({
  illustration,
  icon,
  title,
  message,
  action,
  secondaryAction,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <Illustration name={illustration} icon={icon} />
      <View style={styles.group}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.group}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    justifyContent: "center",
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
  group: { gap: SPACING.sm },
});
