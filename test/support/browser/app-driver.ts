import { expect, type Page } from "@playwright/test";

import { SIGN_IN_COOKIE } from "@/dev/preview/test-hooks";
import type { ReceiptSample } from "@/dev/samples/receipt-samples";
import type { Switches } from "@/dev/switches";

import { callControl } from "../control";
import { getTestStackAddress } from "../stack-address";

/** One simulated phone: the browser preview in `page`, and the dev panel's controls. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Launches the app at `path`. The session and the device's files survive, as in a restart. */
  async open(path = "/"): Promise<void> {
    await this.page.goto(path);
    await this.page.waitForFunction(() => window.notinha);
  }

  /** Launches the app at `path` with the account's session. */
  async signIn({ email }: { email: string }, path = "/"): Promise<void> {
    const value = await callControl("createSignInToken", { email });
    const domain = getTestStackAddress().host;
    await this.page
      .context()
      .addCookies([{ name: SIGN_IN_COOKIE, value, domain, path: "/" }]);
    await this.open(path);
  }

  /** Opens `path` in the running app, as a link does. */
  navigate(path: string): Promise<void> {
    return this.page.evaluate((href) => window.notinha?.navigate(href), path);
  }

  async setSwitches(changes: Partial<Switches>): Promise<void> {
    const hooks = await this.page.waitForFunction(() => window.notinha);
    await hooks.evaluate((app, value) => app?.setSwitches(value), changes);
  }

  /** Puts `sample` in front of the camera stand-in. */
  async setReceiptSample(sample: ReceiptSample): Promise<void> {
    const hooks = await this.page.waitForFunction(() => window.notinha);
    await hooks.evaluate((app, value) => app?.setReceiptSample(value), sample);
  }

  /** Returns the content of the device's file that is named `fileName`, in any directory. */
  readFile(fileName: string): Promise<string | null> {
    return this.page.evaluate((name) => {
      const key = Object.keys(localStorage).find((path) =>
        path.endsWith(`/${name}`),
      );
      return key ? localStorage.getItem(key) : null;
    }, fileName);
  }

  /** The query cache is saved with a delay, and an offline launch finds only what was saved. */
  waitUntilCached(text: string): Promise<void> {
    return expect
      .poll(async () => (await this.readFile("query-cache.json")) ?? "")
      .toContain(text);
  }
}
