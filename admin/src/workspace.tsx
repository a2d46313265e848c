import { sum } from "es-toolkit";
import { signOut } from "firebase/auth";
import { type ReactNode, useSyncExternalStore } from "react";

import { ActivityPage } from "./activity/activity-page";
import { useBackend } from "./api/backend";
import { useOperationQuery } from "./api/use-operation";
import { Brand } from "./components/brand";
import { Button } from "./components/button";
import { Icon } from "./components/icon";
import { NoticeProvider } from "./components/notice";
import { QueueCount } from "./components/queue-chips";
import { MESSAGES } from "./messages/messages";
import { NamesPage } from "./names/names-page";
import { PricesPage } from "./prices/prices-page";
import { ProductsPage } from "./products/products-page";
import { StoresPage } from "./stores/stores-page";

const SECTIONS = [
  { name: "prices", Content: PricesPage },
  { name: "names", Content: NamesPage },
  { name: "stores", Content: StoresPage },
  { name: "products", Content: ProductsPage },
  { name: "activity", Content: ActivityPage },
] as const;

function subscribeToHash(listener: () => void): () => void {
  window.addEventListener("hashchange", listener);
  return () => window.removeEventListener("hashchange", listener);
}

export function Workspace({ email }: { email: string | null }): ReactNode {
  const { auth } = useBackend();
  const counts: Record<string, Record<string, number> | undefined> = {
    prices: useOperationQuery("countQueuedPrices", {}).data,
    names: useOperationQuery("countQueuedNames", {}).data,
  };
  const hash = useSyncExternalStore(subscribeToHash, () => location.hash);
  const section =
    SECTIONS.find(({ name }) => `#${name}` === hash) ?? SECTIONS[0];

  return (
    <NoticeProvider>
      <div className="workspace">
        <aside className="sidebar">
          <Brand />
          <nav>
            {SECTIONS.map(({ name }) => (
              <a
                key={name}
                href={`#${name}`}
                aria-current={name === section.name ? "page" : undefined}
              >
                <Icon name={name} />
                {MESSAGES[name].title}
                <QueueCount count={sum(Object.values(counts[name] ?? {}))} />
              </a>
            ))}
          </nav>
          <footer>
            <span className="caption">{email}</span>
            <Button onClick={() => signOut(auth)}>{MESSAGES.signOut}</Button>
          </footer>
        </aside>
        <section.Content />
      </div>
    </NoticeProvider>
  );
}
