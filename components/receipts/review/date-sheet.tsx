import { getMonth } from "@notinha/domain/calendar";
import { getDraftDateError } from "@notinha/domain/receipts/review/publication";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";

import { useToday } from "@/hooks/core/use-today";
import type { ReadReceipt } from "@/hooks/receipts/use-receipt";
import { useReviewDraft } from "@/hooks/receipts/use-review-draft";
import { useFormat } from "@/hooks/ui/use-format";
import { useGoBack } from "@/hooks/ui/use-go-back";
import { useLanguage } from "@/hooks/ui/use-language";
import { useTheme } from "@/libs/theme/theme";
import { useServices } from "@/services/services-context";

import { PhotoButton } from "../photo-viewer";
import { Banner } from "../../ui/banner";
import { Button } from "../../ui/button";
import { Card } from "../../ui/card";
import { Sheet } from "../../ui/screen";

export function DateSheet({ content }: { content: ReadReceipt }): ReactNode {
  const { t } = useTranslation("receipts");
  const { Calendar, clock } = useServices();
  const { colors } = useTheme();
  const { formatDate } = useFormat();
  const language = useLanguage();
  const today = useToday();
  const goBack = useGoBack();
  const { draft, updateDraft } = useReviewDraft(content);
  const { accessKeyMonth } = content.detail;
  const findDateError = (date: string | null) =>
    getDraftDateError(date, accessKeyMonth, clock.getTime());

  const draftDateError = findDateError(draft.purchasedAt);
  const fallbackDate =
    accessKeyMonth && accessKeyMonth < getMonth(today)
      ? `${accessKeyMonth}-01`
      : today;
  const [date, setDate] = useState(
    draftDateError === null && draft.purchasedAt
      ? draft.purchasedAt
      : fallbackDate,
  );
  const dateError = findDateError(date);
  const shownError = dateError ?? draftDateError;

  function saveDate(): void {
    if (updateDraft((current) => ({ ...current, purchasedAt: date }))) goBack();
  }

  return (
    <Sheet
      title={t("date.title")}
      actions={<PhotoButton imagePaths={content.receipt.imagePaths} />}
      footer={
        <Button
          label={t("date.confirm", { date: formatDate(date, "full") })}
          isDisabled={dateError !== null}
          onPress={saveDate}
        />
      }
    >
      <Card style={styles.calendarCard}>
        <Calendar
          date={date}
          maximumDate={today}
          language={language}
          accentColor={colors.primary}
          accessibilityLabel={t("date.title")}
          onDateChange={setDate}
        />
      </Card>
      {shownError && (
        <Banner
          icon="calendar-alert"
          title={t(`blockers.${shownError}`)}
          message={
            accessKeyMonth
              ? t("date.keyMonth", {
                  month: formatDate(accessKeyMonth, "monthYear"),
                })
              : undefined
          }
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Material's calendar has its own padding, and loses its last column in a narrower card.
  calendarCard:
    Platform.OS === "android" ? { padding: 0, overflow: "hidden" } : {},
});
