import { fireEvent, render, screen } from "@testing-library/react-native";
import { Stack } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import { ActionSheetIOS } from "react-native";

import "@/libs/i18n/i18n";

import { IosActionMenu } from "../native-action-menu";
import { NativeNavigationBar } from "../native-navigation-bar";
import { NativeSwitch } from "../native-switch";

jest.mock("@expo/ui", () => ({}));

test("the switch reports its new value", () => {
  const onValueChange = jest.fn();
  render(
    <NativeSwitch label="Share" value={false} onValueChange={onValueChange} />,
  );

  fireEvent(screen.getByLabelText("Share"), "valueChange", true);

  expect(onValueChange).toHaveBeenCalledWith(true);
});

test.each([
  ["its action", 0, 1],
  ["Cancel", 1, 0],
])(
  "choosing %s in the action sheet closes it",
  (_choice, index, expectedCallCount) => {
    jest
      .spyOn(ActionSheetIOS, "showActionSheetWithOptions")
      .mockImplementation((_options, onChoose) => onChoose(index));
    const [onPress, onClose] = [jest.fn(), jest.fn()];

    render(
      <IosActionMenu
        isVisible
        actions={[{ label: "Delete", onPress }]}
        onClose={onClose}
      />,
    );

    expect([onClose.mock.calls.length, onPress.mock.calls.length]).toEqual([
      1,
      expectedCallCount,
    ]);
  },
);

test("the navigation bar gives the native header its title", () => {
  renderRouter({
    _layout: () => <Stack screenOptions={{ headerShown: false }} />,
    index: () => (
      <NativeNavigationBar hasLargeTitle isScrolled={false} title="Alerts" />
    ),
  });

  expect(
    screen.UNSAFE_getAllByProps({ title: "Alerts", hidden: false }),
  ).not.toEqual([]);
});
