import type { ReactNode } from "react";

import type { AccentName } from "@/libs/theme/accents";

import type { IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { Row, type RowProps } from "./row";
import { Switch } from "./switch";
import { Text } from "./text";

type SettingProps = {
  icon: IconName;
  accent: AccentName;
  title: string;
  subtitle?: string;
};

type SettingsRowProps = SettingProps &
  Pick<RowProps, "onPress" | "hasChevron" | "trailing" | "trailingControl"> & {
    value?: string;
    isDestructive?: boolean;
  };

export function SettingsRow({
  icon,
  accent,
  title,
  value,
  trailing,
  isDestructive = false,
  ...rowProps
}: SettingsRowProps): ReactNode {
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

type SettingsSwitchRowProps = SettingProps & {
  value: boolean;
  isDisabled?: boolean;
  onValueChange: (value: boolean) => void;
};

export function SettingsSwitchRow({
  value,
  onValueChange,
  isDisabled,
  ...setting
}: SettingsSwitchRowProps): ReactNode {
  return (
    <SettingsRow
      {...setting}
      trailingControl={
        <Switch
          label={setting.title}
          value={value}
          onValueChange={onValueChange}
          isDisabled={isDisabled}
        />
      }
    />
  );
}
