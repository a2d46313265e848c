import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useDataExport } from "@/hooks/privacy/use-data-export";
import { useErrorMessage, useErrorToast } from "@/hooks/ui/use-error-message";
import type { ExportProgress } from "@/libs/privacy/write-export-archive";
import { SPACING } from "@/libs/theme/tokens";

import { Banner } from "../ui/banner";
import { Button } from "../ui/button";
import { Card, RowGroup } from "../ui/card";
import { ProgressBar } from "../ui/progress-bar";
import { Screen } from "../ui/screen";
import { Section } from "../ui/section";
import { SettingsRow } from "../ui/settings-row";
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
    <Card style={styles.progressCard}>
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
  const { t } = useTranslation("privacy");
  const { t: translateCommon } = useTranslation();
  const { status, error, progress, startExport, cancelExport, shareArchive } =
    useDataExport();
  const getErrorMessage = useErrorMessage();
  const showError = useErrorToast();

  const footerButtons = {
    idle: (
      <Button
        label={t("export.start")}
        icon="tray-arrow-down"
        onPress={startExport}
      />
    ),
    pending: (
      <Button
        label={translateCommon("cancel")}
        variant="surface"
        onPress={cancelExport}
      />
    ),
    error: (
      <Button
        label={translateCommon("retry")}
        icon="refresh"
        onPress={startExport}
      />
    ),
    success: (
      <Button
        label={t("export.share")}
        icon="export-variant"
        onPress={() => shareArchive().catch(showError)}
      />
    ),
  };

  return (
    <Screen title={t("export.title")} footer={footerButtons[status]}>
      <Text color="secondaryText">{t("export.introduction")}</Text>
      {status === "pending" && <ProgressCard progress={progress} />}
      {status === "success" && (
        <Banner tone="success" icon="check-circle" title={t("export.ready")} />
      )}
      {status === "error" && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          title={t("export.failed")}
          message={getErrorMessage(error)}
        />
      )}
      <Section footnote={t("export.footnote")}>
        <RowGroup>
          <SettingsRow
            icon="table-large"
            accent="green"
            title={t("export.spreadsheet")}
            subtitle={t("export.spreadsheetDetail")}
          />
          <SettingsRow
            icon="image-multiple"
            accent="blue"
            title={t("export.photos")}
            subtitle={t("export.photosDetail")}
          />
          <SettingsRow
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

const styles = StyleSheet.create({ progressCard: { gap: SPACING.sm } });
