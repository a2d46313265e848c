import type { ReactNode } from "react";

import { useTheme } from "@/libs/theme/theme";
import { RADII, SPACING, TYPOGRAPHY } from "@/libs/theme/tokens";
import type { CalendarProps } from "@/services/receipts/types";

export function BrowserCalendar({
  date,
  maximumDate,
  accessibilityLabel,
  onDateChange,
}: CalendarProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  return (
    <input
      type="date"
      aria-label={accessibilityLabel}
      defaultValue={date}
      max={maximumDate}
      onChange={({ target }) => target.value && onDateChange(target.value)}
      style={{
        colorScheme,
        padding: SPACING.lg,
        border: "none",
        borderRadius: RADII.input,
        background: colors.fill,
        color: colors.text,
        fontFamily: "inherit",
        fontSize: TYPOGRAPHY.lead.fontSize,
      }}
    />
  );
}
