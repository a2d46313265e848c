import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useDataExport } from "@/hooks/privacy/use-data-export";
import { useErrorToast } from "@/hooks/ui/use-error-message";
import type { ExportProgress } from "@/libs/privacy/write-export-archive";

import { Banner } from "../ui/banner";
import { Button } from "../ui/button";
import { Card, RowGroup } from "../ui/card";
import { ErrorBanner } from "../ui/error-banner";
import { Illustration } from "../ui/illustration";
import { PreferenceRow } from "../ui/preference-row";
import { ProgressBar } from "../ui/progress-bar";
import { Screen } from "../ui/screen";
import { Section } from "../ui/section";
import { Text } from "../ui/text";

function ProgressCard({
  progress,
}: {
  progress: ExportProgress | null;
}): ReactNode {
  const { t } = useTranslation("privacy");
  const label = progress
    ? t("export.progress", progress)
    : t("export.preparing");
  return (
    <Card>
      <Text variant="row">{label}</Text>
      <ProgressBar
        label={label}
        progress={
          progress
            ? progress.exportedReceiptCount / progress.totalReceiptCount
            : 0
        }
      />
      <Text variant="caption" color="secondaryText">
        {t("export.keepOpen")}
      </Text>
    </Card>
  );
}

export function ExportScreen(): ReactNode {
  const { t } = useTranslation(["privacy", "common"]);
  const {
    status,
    error,
    progress,
    missingPhotoCount,
    startExport,
    cancelExport,
    shareArchive,
  } = useDataExport();
  const showError = useErrorToast();

  const footers = {
    idle: (
      <Button
        label={t("export.start")}
        icon="tray-arrow-down"
        onPress={startExport}
      />
    ),
    pending: (
      <>
        <ProgressCard progress={progress} />
        <Button
          label={t("common:cancel")}
          variant="surface"
          onPress={cancelExport}
        />
      </>
    ),
    error: (
      <>
        <ErrorBanner error={error} title={t("export.failed")} />
        <Button
          label={t("common:retry")}
          icon="refresh"
          onPress={startExport}
        />
      </>
    ),
    success: (
      <>
        <Banner
          tone="success"
          icon="check-circle"
          title={t("export.ready")}
          message={
            missingPhotoCount > 0
              ? t("export.missingPhotos", { count: missingPhotoCount })
              : undefined
          }
        />
        <Button
          label={t("export.share")}
          icon="export-variant"
          onPress={() => shareArchive().catch(showError)}
        />
      </>
    ),
  };

  return (
    <Screen title={t("export.title")} footer={footers[status]}>
      <Text color="secondaryText">{t("export.introduction")}</Text>
      <Illustration name="receipt" icon="tray-arrow-down" />
      <Section footnote={t("export.footnote")}>
        <RowGroup>
          <PreferenceRow
            icon="table-large"
            accent="green"
            title={t("export.spreadsheet")}
            subtitle={t("export.spreadsheetDetail")}
          />
          <PreferenceRow
            icon="image-multiple"
            accent="blue"
            title={t("export.photos")}
            subtitle={t("export.photosDetail")}
          />
          <PreferenceRow
            icon="folder-account"
            accent="indigo"
            title={t("export.records")}
            subtitle={t("export.recordsDetail")}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
