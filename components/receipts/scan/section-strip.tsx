import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import type { ScanSession } from "@/hooks/receipts/use-scan-session";
import { createStyleHook } from "@/libs/theme/theme";
import { RADII, SPACING } from "@/libs/theme/tokens";

import { Button } from "../../ui/button";
import { Icon } from "../../ui/icon";
import { Touchable } from "../../ui/touchable";
import { ReceiptThumbnail } from "../receipt-thumbnail";

/** The photos of a long receipt so far, and the button that sends them. */
export function SectionStrip({ session }: { session: ScanSession }): ReactNode {
  const { t } = useTranslation("scan");
  const styles = useStyles();
  const filePaths = session.draftFilePaths ?? [];
  if (filePaths.length === 0) return null;

  return (
    <View style={styles.strip}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.photos}
      >
        {filePaths.map((filePath, index) => (
          <Touchable
            key={filePath}
            aria-label={t("long.removePhoto", { position: index + 1 })}
            disabled={session.isBusy}
            onPress={() => session.removeDraftPhoto(filePath)}
          >
            <ReceiptThumbnail source={{ type: "queued", filePath }} />
            <View style={styles.removeMark}>
              <Icon name="close" size="sm" />
            </View>
          </Touchable>
        ))}
      </ScrollView>
      <Button
        size="compact"
        label={t("long.send", { count: filePaths.length })}
        isDisabled={session.isBusy}
        onPress={session.sendDraft}
        style={styles.send}
      />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  strip: { gap: SPACING.md },
  photos: {
    flexGrow: 1,
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
  },
  removeMark: {
    position: "absolute",
    top: SPACING.xxs,
    right: SPACING.xxs,
    padding: SPACING.xxs,
    borderRadius: RADII.full,
    backgroundColor: colors.scrim,
  },
  send: { alignSelf: "center", marginHorizontal: SPACING.gutter },
}));
