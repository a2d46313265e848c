import { DateTimePicker } from "@expo/ui/community/datetime-picker";
import { lightFormat, parseISO } from "date-fns";
import type { ReactElement } from "react";
import { View } from "react-native";

import type { CalendarProps } from "./types";

export function DeviceCalendar({
  date,
  maximumDate,
  language,
  accentColor,
  accessibilityLabel,
  onDateChange,
}: CalendarProps): ReactElement {
  return (
    <View accessibilityLabel={accessibilityLabel}>
      <DateTimePicker
        mode="date"
        display="inline"
        presentation="inline"
        value={parseISO(date)}
        maximumDate={parseISO(maximumDate)}
        locale={language}
        accentColor={accentColor}
        onValueChange={(_event, value) =>
          onDateChange(lightFormat(value, "yyyy-MM-dd"))
        }
      />
    </View>
  );
}
