import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { useServices } from "@/services/services-context";

import { callControl } from "../services/core/stack";
import { PanelButton, PanelSection } from "./controls";
import { closePanel } from "./panel-state";

export function ScenarioSection(): ReactNode {
  const { auth } = useServices().firebase;
  const { data: scenarios = [] } = useQuery({
    queryKey: ["scenarios"],
    queryFn: () => callControl("listScenarios"),
  });

  async function runScenario(name: string): Promise<void> {
    if (!auth.currentUser) throw new Error("Sign in first.");
    const { path } = await callControl("runScenario", {
      name,
      userId: auth.currentUser.uid,
    });
    closePanel();
    if (path) router.push(path);
  }

  return (
    <PanelSection title="Starting states">
      {scenarios.map(({ name, title }) => (
        <PanelButton
          key={name}
          label={title}
          onPress={() => runScenario(name)}
        />
      ))}
    </PanelSection>
  );
}
