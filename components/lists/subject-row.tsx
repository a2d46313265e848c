import { isAnyBrand } from "@notinha/domain/lists/item-kind";
import type { ListSubject } from "@notinha/domain/lists/list-item";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Row, type RowProps } from "@/components/ui/row";
import { useSubjectName } from "@/hooks/lists/use-subject-name";
import { useIsLayoutNarrow } from "@/hooks/ui/use-is-layout-narrow";

import { SubjectIcon } from "./subject-icon";

type SubjectRowProps = Omit<RowProps, "title" | "leading"> & {
  subject: ListSubject;
};

export function SubjectRow({
  subject,
  ...rowProps
}: SubjectRowProps): ReactNode {
  const { t } = useTranslation("lists");
  const getSubjectName = useSubjectName();
  const isNarrow = useIsLayoutNarrow();
  const hasIcon = !(isNarrow && rowProps.trailing);
  return (
    <Row
      leading={hasIcon && <SubjectIcon subject={subject} />}
      title={getSubjectName(subject)}
      subtitle={isAnyBrand(subject) ? t("anyBrand") : undefined}
      {...rowProps}
    />
  );
}
