import { MAX_RADIUS_KM, MIN_RADIUS_KM } from "@notinha/domain/geography/area";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useUpdateSettings } from "@/hooks/accounts/use-profile";
import { useUser } from "@/hooks/accounts/use-user";
import { useGoBack } from "@/hooks/ui/use-go-back";
import { SPACING } from "@/libs/theme/tokens";

import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Chip } from "../ui/chip";
import { Sheet } from "../ui/screen";
import { Slider } from "../ui/slider";
import { Text } from "../ui/text";

const PRESET_RADII_KM = [2, 5, 10, 20];

export function RadiusSheet(): ReactNode {
  const { t } = useTranslation(["accounts", "common"]);
  const user = useUser();
  const updateSettings = useUpdateSettings();
  const goBack = useGoBack();
  const [radiusKm, setRadiusKm] = useState(user.radiusKm);

  function saveRadius(): void {
    if (updateSettings({ radiusKm })) goBack();
  }

  return (
    <Sheet
      title={t("radius.title")}
      footer={<Button label={t("common:save")} onPress={saveRadius} />}
    >
      <Card>
        <Text
          variant="display"
          color="primary"
          align="center"
          aria-live="polite"
        >
          {t("radius.value", { radiusKm })}
        </Text>
        <Text variant="caption" color="secondaryText" align="center">
          {t("radius.message")}
        </Text>
        <Slider
          label={t("radius.title")}
          value={radiusKm}
          min={MIN_RADIUS_KM}
          max={MAX_RADIUS_KM}
          step={1}
          onValueChange={setRadiusKm}
        />
      </Card>
      <View style={styles.presets}>
        {PRESET_RADII_KM.map((preset) => (
          <Chip
            key={preset}
            variant="surface"
            label={t("radius.value", { radiusKm: preset })}
            isSelected={preset === radiusKm}
            onPress={() => setRadiusKm(preset)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presets: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: SPACING.sm,
  },
});
