import { parseMapParams } from "../map-params";

test("a link's store and coordinates become the focus", () => {
  const params = { storeId: "store", lat: "-25.4", lng: "-49.3" };

  expect(parseMapParams(params).focus).toEqual({
    storeId: "store",
    lat: -25.4,
    lng: -49.3,
  });
});

test("a link's malformed parameters count as absent", () => {
  const params = {
    productId: "../users",
    storeId: "store",
    lat: "91",
    lng: "east",
  };

  expect(parseMapParams(params)).toEqual({
    productId: null,
    kind: null,
    focus: null,
  });
});
