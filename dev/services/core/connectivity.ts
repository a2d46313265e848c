import type { Connectivity } from "@/services/core/types";

import { getControlUrl, getPorts } from "../../stack/addresses";
import { getSwitches, subscribeToSwitches } from "../../switches";
import { stackAddress } from "./stack";

/** The dev panel and Metro stay reachable offline. The app disconnects Firestore itself. */
function isBlocked(url: string): boolean {
  if (getSwitches().isOnline || url === getControlUrl(stackAddress))
    return false;
  const { auth, functions } = getPorts(stackAddress.port);
  return [auth, functions].some((port) =>
    url.startsWith(`http://${stackAddress.host}:${port}/`),
  );
}

/** Makes `fetch` and `XMLHttpRequest` fail as they do without a network while the switch is off. */
export function blockRequestsWhileOffline(): void {
  const sendRequest = globalThis.fetch;
  globalThis.fetch = (input, options) =>
    isBlocked(input instanceof Request ? input.url : String(input))
      ? Promise.reject(new TypeError("Network request failed"))
      : sendRequest(input, options);

  globalThis.XMLHttpRequest = class extends XMLHttpRequest {
    private requestUrl = "";

    override open(method: string, url: string | URL): void {
      this.requestUrl = String(url);
      super.open(method, url);
    }

    override send(body?: XMLHttpRequestBodyInit | null): void {
      if (isBlocked(this.requestUrl))
        setTimeout(() => this.dispatchEvent(new Event("error")));
      else super.send(body);
    }
  };
}

/** Reports a connection only while `connectivity` has one and the dev panel's switch is on. */
export function addConnectivitySwitch(
  connectivity: Connectivity,
): Connectivity {
  return {
    subscribe(listener) {
      let hasNetwork = true;
      const reportState = (): void =>
        listener(hasNetwork && getSwitches().isOnline);
      const unsubscribeFromSwitches = subscribeToSwitches(reportState);
      const unsubscribeFromNetwork = connectivity.subscribe((isOnline) => {
        hasNetwork = isOnline;
        reportState();
      });
      return () => {
        unsubscribeFromSwitches();
        unsubscribeFromNetwork();
      };
    },
  };
}
