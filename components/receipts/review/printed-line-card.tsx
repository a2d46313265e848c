import type { ReceiptLine } from "@notinha/domain/receipts/receipt";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PhotoStrip } from "../photo-strip";
import { ReceiptCard } from "../../ui/receipt-card";
import { Row } from "../../ui/row";
import { Text } from "../../ui/text";

/** A line as it was read, over its strip of the photo. A line that the user added has no card. */
export function PrintedLineCard({
  line,
  imagePaths,
}: {
  line: ReceiptLine | undefined;
  imagePaths: string[];
}): ReactNode {
  const { t } = useTranslation("receipts");
  if (!line?.rawText) return null;
  return (
    <ReceiptCard>
      <Row
        isCompact
        title={
          <Text variant="badge" color="secondaryText">
            {t("line.printed")}
          </Text>
        }
        subtitle={
          <Text selectable variant="receipt">
            {line.rawText}
          </Text>
        }
      >
        {line.region && (
          <PhotoStrip imagePaths={imagePaths} region={line.region} />
        )}
      </Row>
    </ReceiptCard>
  );
}
