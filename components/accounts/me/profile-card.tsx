import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useAccountAddress } from "@/hooks/accounts/use-account-address";
import { useUser } from "@/hooks/accounts/use-user";

import { PersonAvatar } from "../../ui/avatar";
import { RowGroup } from "../../ui/card";
import { Row } from "../../ui/row";
import { Text } from "../../ui/text";

export function ProfileCard(): ReactNode {
  const { t } = useTranslation("accounts");
  const router = useRouter();
  const { displayName } = useUser();
  const address = useAccountAddress();
  return (
    <RowGroup>
      <Row
        hasChevron
        leading={<PersonAvatar name={displayName} size="lg" />}
        title={
          <Text variant="headline" color={displayName ? "text" : "primary"}>
            {displayName || t("me.addName")}
          </Text>
        }
        subtitle={
          <Text variant="caption" color="secondaryText" numberOfLines={1}>
            {address}
          </Text>
        }
        accessibilityHint={t("me.editName")}
        onPress={() => router.push("/name")}
      />
    </RowGroup>
  );
}
