import type { ListSubject } from "@notinha/domain/lists/list-item";
import { getSubjectTitle } from "@notinha/domain/lists/list-text";

import { useFormat } from "../ui/use-format";

/** Returns a function that names a subject: "Café Serra Alta 500 g", "Arroz Branco 5 kg" or the free text. */
export function useSubjectName(): (subject: ListSubject) => string {
  const { formatPackSize } = useFormat();
  return (subject) => {
    const title = getSubjectTitle(subject);
    return subject.type === "anyBrand" && subject.size
      ? `${title} ${formatPackSize(subject.size)}`
      : title;
  };
}
