import { listCellIds } from "@notinha/domain/geography/cells";
import { milliseconds } from "date-fns";
import { throttle } from "es-toolkit";
import { useEffect, useMemo } from "react";

import {
  createCellRevisionsSubscription,
  createLatestPublicationsSubscription,
} from "@/api/freshness";
import { useServices } from "@/services/services-context";

import { useArea, useUser } from "../accounts/use-user";
import { useInvalidateResources } from "../core/use-invalidate-resources";
import { useOnChange } from "../core/use-on-change";
import { useSubscription } from "../core/use-subscription";
import { useToday } from "../core/use-today";

/** A busy city changes every few seconds, and each refresh costs the reads of the open screens. */
const MIN_REFRESH_INTERVAL_MS = milliseconds({ seconds: 20 });

function useAreaChanges(): void {
  const { firebase } = useServices();
  const area = useArea();
  const invalidateResources = useInvalidateResources();
  const refreshArea = useMemo(
    () =>
      throttle(
        () => void invalidateResources(["prices", "products", "stores"]),
        MIN_REFRESH_INTERVAL_MS,
      ),
    [invalidateResources],
  );
  useEffect(() => refreshArea.cancel, [refreshArea]);

  const cellIds = listCellIds(area, area.radiusKm);
  const { data } = useSubscription(
    "cellRevisions",
    cellIds,
    createCellRevisionsSubscription(firebase, cellIds),
  );
  useOnChange(data?.map(({ revision }) => revision).join(), refreshArea);
}

/** Also covers a publication whose response was lost, and one from another device. */
function useOwnPublications(): void {
  const { firebase } = useServices();
  const { id: userId } = useUser();
  const invalidateResources = useInvalidateResources();
  const { data } = useSubscription(
    "latestPublications",
    [userId],
    createLatestPublicationsSubscription(firebase, userId),
  );
  useOnChange(
    data?.map(({ id, indexedAt }) => `${id}:${indexedAt}`).join(),
    () =>
      void invalidateResources(["prices", "products", "spending", "stores"]),
  );
}

/** Refreshes cached prices when the server signals a change, and when a new day makes some of them stale. */
export function usePriceSync(): void {
  const invalidateResources = useInvalidateResources();
  useAreaChanges();
  useOwnPublications();
  useOnChange(useToday(), () => void invalidateResources(["prices"]));
}
