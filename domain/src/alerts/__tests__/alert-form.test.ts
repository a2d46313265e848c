import { ANY_DROP } from "../alert";
import { alertFormSchema } from "../alert-form";

test.each(["4,00", "4.00", "R$ 4"])(
  "the threshold %j is 400 centavos",
  (threshold) => {
    expect(
      alertFormSchema.parse({ mode: "belowThreshold", threshold }),
    ).toEqual({
      mode: "belowThreshold",
      thresholdPriceCents: 400,
    });
  },
);

test.each(["", "0", "-1", "4,999", "abc"])(
  "the threshold %j is refused",
  (threshold) => {
    expect(
      alertFormSchema.safeParse({ mode: "belowThreshold", threshold }).error
        ?.issues,
    ).toMatchObject([{ path: ["threshold"] }]);
  },
);

test("any drop ignores the threshold", () => {
  expect(alertFormSchema.parse({ mode: "anyDrop", threshold: "abc" })).toEqual(
    ANY_DROP,
  );
});
