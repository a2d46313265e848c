import { buildItem, buildList } from "@/test/support/list-factories";

import { createFreeTextSubject } from "../free-text";
import { groupItems } from "../item-groups";

test("items are grouped by aisle, with the checked ones last", () => {
  const { items } = buildList([
    buildItem("sugar", { checked: true }),
    buildItem("flour"),
    { subject: createFreeTextSubject("banana"), qty: 1, checked: false },
  ]);

  const groups = groupItems(items);

  expect(groups).toMatchObject([
    { key: "produce", items: [{ id: "text:banana" }] },
    { key: "grocery", items: [{ id: "product:flour" }] },
    { key: "checked", items: [{ id: "product:sugar" }] },
  ]);
});
