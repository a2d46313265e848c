import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAuthUserId } from "@/hooks/accounts/use-auth-user-id";
import { useHasOpenSession } from "@/hooks/accounts/use-open-session";
import {
  type CredentialMethod,
  useCredentialSignIn,
  useSignInMethods,
} from "@/hooks/accounts/use-sign-in";
import { createStyleHook } from "@/libs/theme/theme";
import { SIZES, SPACING } from "@/libs/theme/tokens";
import { useServices } from "@/services/services-context";

import { LegalNotice } from "./legal-notice";
import { SignInArtwork } from "./sign-in-artwork";
import { Banner } from "../../ui/banner";
import { Button, type ButtonProps } from "../../ui/button";
import { LightStatusBar } from "../../ui/light-status-bar";
import { Text } from "../../ui/text";

/** On a shorter screen the artwork would push the e-mail button out of view. */
const MIN_HEIGHT_FOR_ARTWORK = 720;

export function SignInScreen(): ReactNode {
  const { t } = useTranslation("accounts");
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const router = useRouter();
  const { AppleButton } = useServices();
  const methods = useSignInMethods();
  const signIn = useCredentialSignIn();
  const [hasOpenSession, setHasOpenSession] = useHasOpenSession();
  const wasSessionEnded = useAuthUserId() === null && hasOpenSession;

  function getCredentialButtonProps(method: CredentialMethod): ButtonProps {
    const isRunning = signIn.isPending && signIn.variables === method;
    return {
      label: t(`signIn.${method}`),
      isLoading: isRunning,
      isDisabled: signIn.isPending && !isRunning,
      onPress: () => signIn.mutate(method),
    };
  }

  return (
    <ScrollView
      bounces={false}
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <LightStatusBar />
      <View style={[styles.hero, { paddingTop: insets.top + SPACING.lg }]}>
        <View style={styles.artwork}>
          {height >= MIN_HEIGHT_FOR_ARTWORK && !wasSessionEnded && (
            <SignInArtwork />
          )}
        </View>
        <Text role="heading" variant="display" color="onBrand">
          {t("appName")}
        </Text>
        <Text variant="lead" color="onBrand">
          {t("signIn.tagline")}
        </Text>
      </View>
      <View
        style={[
          styles.methods,
          { paddingBottom: Math.max(insets.bottom, SPACING.xl) },
        ]}
      >
        {wasSessionEnded && (
          <Banner
            tone="warning"
            icon="lock-reset"
            title={t("signIn.endedTitle")}
            message={t("signIn.endedMessage")}
            onDismiss={() => setHasOpenSession(false)}
          />
        )}
        {methods.apple && (
          <AppleButton
            onPress={() => {
              if (!signIn.isPending) signIn.mutate("apple");
            }}
          />
        )}
        {methods.google && (
          <Button
            variant="surface"
            icon="google"
            {...getCredentialButtonProps("google")}
          />
        )}
        <Button
          variant={methods.apple || methods.google ? "surface" : "primary"}
          icon="email-outline"
          label={t("signIn.email")}
          onPress={() => router.push("/sign-in/email")}
        />
        <View style={styles.otherMethods}>
          {methods.phone && (
            <Button
              variant="text"
              label={t("signIn.phone")}
              onPress={() => router.push("/sign-in/phone")}
            />
          )}
          {methods.passkey && (
            <Button variant="text" {...getCredentialButtonProps("passkey")} />
          )}
        </View>
        <LegalNotice />
      </View>
    </ScrollView>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.xxl,
    backgroundColor: colors.brand,
  },
  artwork: { flexGrow: 1, justifyContent: "center", paddingBottom: SPACING.md },
  methods: {
    gap: SPACING.sm + SPACING.xxs,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xl,
  },
  // Keeps its height while the server's methods load, so that the buttons do not shift.
  otherMethods: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: SPACING.xl,
  },
}));
