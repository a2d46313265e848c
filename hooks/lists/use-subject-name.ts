import type { ListSubject } from "@notinha/domain/lists/list-item";

import { useFormat } from "../ui/use-format";

/** Returns a function that names a subject: "Café Serra Alta 500 g", "Arroz Branco 5 kg" or the free text. */
export function useSubjectName(): (subject: ListSubject) => string {
  const { formatPackSize } = useFormat();
  return (subject) => {
    switch (subject.type) {
      case "product":
        return subject.name;
      case "anyBrand":
        return subject.size
          ? `${subject.kind} ${formatPackSize(subject.size)}`
          : subject.kind;
      case "freeText":
        return subject.freeText;
    }
  };
}
