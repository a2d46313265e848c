import type { ReactNode } from "react";

import type { AccentName } from "@/libs/theme/accents";

import type { IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { Row, type RowProps } from "./row";
import { Switch } from "./switch";
import { Text } from "./text";

type PreferenceProps = {
  icon: IconName;
  accent: AccentName;
  title: string;
  subtitle?: string;
};

type PreferenceRowProps = PreferenceProps &
  Pick<RowProps, "onPress" | "hasChevron" | "trailing" | "trailingControl"> & {
    value?: string;
    isDestructive?: boolean;
  };

export function PreferenceRow({
  icon,
  accent,
  title,
  value,
  trailing,
  isDestructive = false,
  ...rowProps
}: PreferenceRowProps): ReactNode {
  return (
    <Row
      isCompact
      leading={
        <IconTile icon={icon} accent={accent} size="sm" variant="solid" />
      }
      title={<Text color={isDestructive ? "error" : "text"}>{title}</Text>}
      trailing={
        value === undefined ? (
          trailing
        ) : (
          <Text color="secondaryText" align="right" numberOfLines={2}>
            {value}
          </Text>
        )
      }
      hasChevron={rowProps.onPress !== undefined && !isDestructive}
      {...rowProps}
    />
  );
}

type PreferenceSwitchRowProps = PreferenceProps & {
  value: boolean;
  isDisabled?: boolean;
  onValueChange: (value: boolean) => void;
};

export function PreferenceSwitchRow({
  value,
  onValueChange,
  isDisabled,
  ...preference
}: PreferenceSwitchRowProps): ReactNode {
  return (
    <PreferenceRow
      {...preference}
      trailingControl={
        <Switch
          label={preference.title}
          value={value}
          onValueChange={onValueChange}
          isDisabled={isDisabled}
        />
      }
    />
  );
}
