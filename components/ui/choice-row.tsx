import type { ReactNode } from "react";

import { playSelectionHaptic } from "@/libs/haptics";

import { Icon } from "./icon";
import { Row, type RowProps } from "./row";

type ChoiceRowProps = Pick<RowProps, "title" | "subtitle" | "leading"> & {
  isSelected: boolean;
  onPress: () => void;
};

/** One option of a single choice. */
export function ChoiceRow({
  isSelected,
  onPress,
  ...rowProps
}: ChoiceRowProps): ReactNode {
  return (
    <Row
      isCompact
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon name="check" color="primary" />}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      {...rowProps}
    />
  );
}
