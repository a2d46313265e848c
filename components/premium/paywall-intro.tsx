import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/libs/theme/tokens";

import { Tag } from "../ui/badge";
import { IconTile } from "../ui/icon-tile";
import { Text } from "../ui/text";

const BENEFITS = [
  { name: "smartList", icon: "store-search-outline", accent: "green" },
  { name: "priceAlerts", icon: "bell-ring-outline", accent: "amber" },
] as const;

export function PaywallIntro({ title }: { title: string }): ReactNode {
  const { t } = useTranslation("premium");
  return (
    <View style={styles.intro}>
      <Tag label={t("premium")} />
      <Text role="heading" variant="title">
        {title}
      </Text>
      {BENEFITS.map(({ name, icon, accent }) => (
        <View key={name} accessible style={styles.benefit}>
          <IconTile icon={icon} accent={accent} />
          <View style={styles.texts}>
            <Text variant="row">{t(`paywall.${name}`)}</Text>
            <Text variant="caption" color="secondaryText">
              {t(`paywall.${name}Detail`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  benefit: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  texts: { flex: 1 },
});
