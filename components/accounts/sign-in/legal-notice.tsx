import type { ReactNode } from "react";
import { Trans, useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useOpenWebPage } from "@/hooks/ui/use-open-web-page";

import { Text } from "../../ui/text";

export function LegalNotice(): ReactNode {
  const { t } = useTranslation("accounts");
  const openWebPage = useOpenWebPage();
  const linkProps = {
    role: "link",
    variant: "caption",
    color: "secondaryText",
    style: styles.link,
  } as const;
  return (
    <Text variant="caption" color="secondaryText" align="center">
      <Trans
        t={t}
        i18nKey="signIn.legalNotice"
        components={{
          terms: <Text {...linkProps} onPress={() => openWebPage("terms")} />,
          privacy: (
            <Text {...linkProps} onPress={() => openWebPage("privacy")} />
          ),
        }}
      />
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } });
