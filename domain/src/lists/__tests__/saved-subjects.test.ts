import {
  buildKindSubject,
  buildList,
  buildProductSubject,
} from "@/test/support/list-factories";

import { getSubjectTitle } from "../list-text";
import { searchSavedSubjects } from "../saved-subjects";

test("the kind that was typed comes before those that only mention it", () => {
  const subjects = [
    buildKindSubject("Molho de Tomate"),
    { ...buildProductSubject("paste"), name: "Extrato de Tomate Nona 340 g" },
    { ...buildProductSubject("tomato"), name: "Tomate Italiano" },
    buildKindSubject("Tomate"),
  ];
  const list = buildList(
    subjects.map((subject) => ({ subject, qty: 1, checked: false })),
  );

  expect(searchSavedSubjects([list], "tomate").map(getSubjectTitle)).toEqual([
    "Tomate Italiano",
    "Tomate",
    "Molho de Tomate",
    "Extrato de Tomate Nona 340 g",
  ]);
});
