import { nameReportSchema } from "@notinha/domain/moderation/names";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ReportNameSheet } from "@/components/moderation/report-name-sheet";
import { NotFoundScreen } from "@/components/shell/not-found-screen";

export default function ReportNameRoute(): ReactNode {
  const { data: subject } = nameReportSchema
    .pick({ subjectType: true, subjectId: true, name: true })
    .safeParse(useLocalSearchParams());
  return subject ? <ReportNameSheet {...subject} /> : <NotFoundScreen />;
}
