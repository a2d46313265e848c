import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useOpenWebPage } from "@/hooks/ui/use-open-web-page";
import { MAX_FONT_SCALES, SIZES, SPACING } from "@/libs/theme/tokens";

import { Text } from "../ui/text";
import { Touchable } from "../ui/touchable";

const PAGES = ["terms", "privacy"] as const;

export function LegalLinks(): ReactNode {
  const { t } = useTranslation("premium");
  const openWebPage = useOpenWebPage();
  return (
    <View style={styles.links}>
      {PAGES.map((page) => (
        <Touchable
          key={page}
          role="link"
          style={styles.link}
          onPress={() => openWebPage(page)}
        >
          <Text
            variant="captionStrong"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_FONT_SCALES.large}
          >
            {t(`paywall.${page}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The links keep a full touch target, whose padding overlaps the space around them.
  links: {
    flexDirection: "row",
    justifyContent: "center",
    marginVertical: -SPACING.md,
  },
  link: {
    minHeight: SIZES.touchTarget,
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
  },
});
