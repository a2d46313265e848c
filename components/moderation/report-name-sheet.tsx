import {
  nameReportReasonSchema,
  type NameSubject,
} from "@notinha/domain/moderation/names";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { RowGroup } from "@/components/ui/card";
import { IconTile } from "@/components/ui/icon-tile";
import { Row } from "@/components/ui/row";
import { useReportName } from "@/hooks/moderation/use-report-name";
import { useGoBack } from "@/hooks/ui/use-go-back";
import { playSuccessHaptic } from "@/libs/haptics";

import { ReportSheet } from "./report-sheet";

const SUBJECT_ICONS = { store: "storefront", product: "tag" } as const;

export function ReportNameSheet({
  name,
  ...subject
}: NameSubject & { name: string }): ReactNode {
  const { t } = useTranslation("prices");
  const goBack = useGoBack();
  const report = useReportName();

  function confirmReport(): void {
    playSuccessHaptic();
    toast.success(t("nameReport.sent"));
    goBack();
  }

  return (
    <ReportSheet
      title={t("nameReport.title")}
      note={t("nameReport.note")}
      reasons={nameReportReasonSchema.options}
      initialReason="wrongName"
      getReasonLabel={(reason) => t(`nameReport.reasons.${reason}`)}
      request={report}
      onSend={(reason) =>
        report.mutate({ ...subject, reason }, { onSuccess: confirmReport })
      }
    >
      <RowGroup>
        <Row
          leading={
            <IconTile
              icon={SUBJECT_ICONS[subject.subjectType]}
              accent="green"
            />
          }
          title={name}
          subtitle={t(`nameReport.subjectTypes.${subject.subjectType}`)}
        />
      </RowGroup>
    </ReportSheet>
  );
}
