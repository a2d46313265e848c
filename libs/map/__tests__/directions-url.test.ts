import { buildStore } from "@/test/support/store-factories";

import { getDirectionsUrl } from "../directions-url";

test.each([
  ["ios", "exact", "https://maps.apple.com/?daddr=-25.4,-49.3"],
  ["android", "exact", "geo:-25.4,-49.3?q=-25.4,-49.3"],
  [
    "ios",
    "street",
    "https://maps.apple.com/?q=Super%20Ip%C3%AA%20Rua%20A%2C%201&sll=-25.4,-49.3",
  ],
  ["android", "city", "geo:-25.4,-49.3?q=Super%20Ip%C3%AA%20Rua%20A%2C%201"],
] as const)(
  "directions on %s to a location of %s precision",
  (platform, locationPrecision, expectedUrl) => {
    const store = buildStore({
      name: "Super Ipê",
      address: "Rua A, 1",
      lat: -25.4,
      lng: -49.3,
      locationPrecision,
    });

    expect(getDirectionsUrl(store, platform)).toBe(expectedUrl);
  },
);
