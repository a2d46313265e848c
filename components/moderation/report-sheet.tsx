import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { RowGroup } from "@/components/ui/card";
import { ChoiceRow } from "@/components/ui/choice-row";
import { ErrorBanner } from "@/components/ui/error-banner";
import { Sheet } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";

type ReportSheetProps<Reason extends string> = {
  title: string;
  note: string;
  reasons: Reason[];
  initialReason: Reason;
  getReasonLabel: (reason: Reason) => string;
  request: { isPending: boolean; error: Error | null };
  onSend: (reason: Reason) => void;
  /** What is being reported. */
  children: ReactNode;
};

export function ReportSheet<Reason extends string>({
  title,
  note,
  reasons,
  initialReason,
  getReasonLabel,
  request,
  onSend,
  children,
}: ReportSheetProps<Reason>): ReactNode {
  const { t } = useTranslation("prices");
  const [reason, setReason] = useState(initialReason);
  return (
    <Sheet
      title={title}
      footer={
        <>
          <ErrorBanner error={request.error} />
          <Button
            label={t("report.send")}
            isLoading={request.isPending}
            onPress={() => onSend(reason)}
          />
        </>
      }
    >
      {children}
      <Section title={t("report.question")} footnote={note}>
        <RowGroup role="radiogroup">
          {reasons.map((option) => (
            <ChoiceRow
              key={option}
              title={getReasonLabel(option)}
              isSelected={option === reason}
              onPress={() => setReason(option)}
            />
          ))}
        </RowGroup>
      </Section>
    </Sheet>
  );
}
