import { MAX_RADIUS_KM } from "@notinha/domain/geography/area";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { Card } from "@/components/ui/card";
import type { IconName } from "@/components/ui/icon";
import { IconTile } from "@/components/ui/icon-tile";
import { Text } from "@/components/ui/text";
import { useArea } from "@/hooks/accounts/use-user";
import { useIsLayoutNarrow } from "@/hooks/ui/use-is-layout-narrow";
import { useOpenTab } from "@/hooks/ui/use-open-tab";
import { SPACING } from "@/libs/theme/tokens";

type EmptyAreaCardProps = { icon: IconName; title: string; message: string };

/** Says that the area lacks stores or prices, and offers to widen the radius or scan a receipt. */
export function EmptyAreaCard({
  icon,
  title,
  message,
}: EmptyAreaCardProps): ReactNode {
  const { t } = useTranslation("prices");
  const router = useRouter();
  const openTab = useOpenTab();
  const isNarrow = useIsLayoutNarrow();
  const { radiusKm } = useArea();
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        {!isNarrow && <IconTile icon={icon} accent="green" size="lg" />}
        <View style={styles.texts}>
          <Text role="heading" variant="headline">
            {title}
          </Text>
          <Text variant="caption" color="secondaryText">
            {message}
          </Text>
        </View>
      </View>
      <ButtonRow>
        {radiusKm < MAX_RADIUS_KM && (
          <Button
            variant="secondary"
            size="compact"
            label={t("widenRadius")}
            onPress={() => router.push("/radius")}
          />
        )}
        <Button
          size="compact"
          label={t("scanReceipt")}
          onPress={() => openTab("/scan")}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xxs },
});
