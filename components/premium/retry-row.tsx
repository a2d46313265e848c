import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../ui/button";
import { Row } from "../ui/row";
import { Text } from "../ui/text";

/** Replaces a row whose data failed to load. */
export function RetryRow({
  title,
  onRetry,
}: {
  title: string;
  onRetry: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      title={<Text color="secondaryText">{title}</Text>}
      trailingControl={
        <Button variant="text" label={t("retry")} onPress={onRetry} />
      }
    />
  );
}
