import { format, isValid, milliseconds, parse } from "date-fns";
import { reloadAppAsync } from "expo";
import { type ReactNode, useState } from "react";

import { devClock } from "../services/core/clock";
import { callControl } from "../services/core/stack";
import { PanelButton, PanelInput, PanelRow, PanelSection } from "./controls";

const TIME_FORMAT = "yyyy-MM-dd HH:mm";

/** The reload makes the app read the new offset and recompute its dates. */
async function setClock(time: number | null): Promise<void> {
  await callControl("setClock", { time });
  await callControl("runMaintenance");
  await reloadAppAsync();
}

function parseTime(text: string): number {
  const date = parse(text, TIME_FORMAT, new Date());
  if (!isValid(date)) throw new Error(`Use the format ${TIME_FORMAT}.`);
  return date.getTime();
}

export function ClockSection(): ReactNode {
  const [text, setText] = useState(() =>
    format(devClock.getTime(), TIME_FORMAT),
  );
  return (
    <PanelSection title="Clock">
      <PanelInput
        label="Time of the app and the functions"
        value={text}
        onChangeText={setText}
      />
      <PanelRow>
        <PanelButton label="Set" onPress={() => setClock(parseTime(text))} />
        <PanelButton
          label="+1 day"
          onPress={() =>
            setClock(devClock.getTime() + milliseconds({ days: 1 }))
          }
        />
        <PanelButton label="Real time" onPress={() => setClock(null)} />
      </PanelRow>
    </PanelSection>
  );
}
