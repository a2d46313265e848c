import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import type { ScanSession } from "@/hooks/receipts/use-scan-session";
import { createStyleHook } from "@/libs/theme/theme";
import { RADII, SIZES, SPACING, THUMBNAIL_SIZE } from "@/libs/theme/tokens";

import { ActionMenu, type MenuAction } from "../../ui/action-menu";
import { Button } from "../../ui/button";
import { CountBadge } from "../../ui/count-badge";
import { Touchable } from "../../ui/touchable";

/** The photos of a long receipt in reading order, and the button that sends them. */
export function SectionStrip({ session }: { session: ScanSession }): ReactNode {
  const { t } = useTranslation("scan");
  const styles = useStyles();
  const [selectedUri, setSelectedUri] = useState("");
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const uris = session.sectionUris ?? [];
  const selectedIndex = uris.indexOf(selectedUri);
  const otherUris = uris.filter((uri) => uri !== selectedUri);

  function moveSelected(index: number): void {
    session.setSectionUris([
      ...otherUris.slice(0, index),
      selectedUri,
      ...otherUris.slice(index),
    ]);
  }

  const actions: MenuAction[] = [];
  if (selectedIndex > 0)
    actions.push({
      label: t("long.moveEarlier"),
      icon: "arrow-left",
      onPress: () => moveSelected(selectedIndex - 1),
    });
  if (selectedIndex < uris.length - 1)
    actions.push({
      label: t("long.moveLater"),
      icon: "arrow-right",
      onPress: () => moveSelected(selectedIndex + 1),
    });
  actions.push({
    label: t("long.remove"),
    icon: "trash-can-outline",
    isDestructive: true,
    onPress: () => session.setSectionUris(otherUris),
  });

  return (
    <>
      {uris.length > 0 && (
        <View style={styles.strip}>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.photos}
          >
            {uris.map((uri, index) => (
              <Touchable
                key={uri}
                aria-label={t("long.photo", { position: index + 1 })}
                disabled={session.isBusy}
                onPress={() => {
                  setSelectedUri(uri);
                  setIsMenuVisible(true);
                }}
              >
                <Image source={uri} style={styles.photo} />
                <View style={styles.position}>
                  <CountBadge count={index + 1} />
                </View>
              </Touchable>
            ))}
          </ScrollView>
          <Button
            size="compact"
            label={t("long.send", { count: uris.length })}
            isDisabled={session.isBusy}
            onPress={session.sendSections}
            style={styles.send}
          />
        </View>
      )}
      <ActionMenu
        isVisible={isMenuVisible}
        title={t("long.photo", { position: selectedIndex + 1 })}
        actions={actions}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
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
  photo: {
    ...THUMBNAIL_SIZE,
    borderRadius: RADII.thumbnail,
    borderWidth: SIZES.thickBorder,
    borderColor: colors.onAccent,
  },
  position: { position: "absolute", right: SPACING.xs, bottom: SPACING.xs },
  send: { alignSelf: "center", marginHorizontal: SPACING.gutter },
}));
