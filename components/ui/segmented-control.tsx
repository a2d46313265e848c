import type { ReactNode } from "react";

import { playSelectionHaptic } from "@/libs/haptics";
import { useServices } from "@/services/services-context";

type SegmentedControlProps<Value> = {
  options: { value: Value; label: string }[];
  value: Value;
  onValueChange: (value: Value) => void;
};

export function SegmentedControl<Value>({
  options,
  value,
  onValueChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { controls } = useServices();
  return (
    <controls.SegmentedControl
      labels={options.map(({ label }) => label)}
      selectedIndex={options.findIndex((option) => option.value === value)}
      onSelect={(index) => {
        playSelectionHaptic();
        onValueChange(options[index]?.value ?? value);
      }}
    />
  );
}
