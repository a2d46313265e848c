import { fireEvent, render, screen } from "@testing-library/react-native";

import { DeviceCalendar } from "../calendar";

jest.mock("@expo/ui/community/datetime-picker", () => ({
  DateTimePicker: (props: object) =>
    jest
      .requireActual("react")
      .createElement("DateTimePicker", { testID: "picker", ...props }),
}));

function renderCalendar(onDateChange = jest.fn()) {
  render(
    <DeviceCalendar
      date="2027-03-10"
      maximumDate="2027-03-20"
      language="pt"
      accentColor="green"
      accessibilityLabel="Purchase date"
      onDateChange={onDateChange}
    />,
  );
  return screen.getByTestId("picker");
}

test("the picker receives the date as local midnight", () => {
  expect(renderCalendar()).toHaveProp("value", new Date(2027, 2, 10));
});

test("a picked time late in the evening keeps its local date", () => {
  const onDateChange = jest.fn();

  fireEvent(
    renderCalendar(onDateChange),
    "valueChange",
    {},
    new Date(2027, 2, 5, 23, 30),
  );

  expect(onDateChange).toHaveBeenCalledWith("2027-03-05");
});
