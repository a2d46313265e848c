import type { ReactNode } from "react";

import { Page } from "../components/page";
import { MESSAGES } from "../messages/messages";
import { EditStoreButton } from "./edit-store-button";
import { StoreSearch } from "./store-search";

const TEXTS = MESSAGES.stores;

export function StoresPage(): ReactNode {
  return (
    <Page title={TEXTS.title} description={TEXTS.description}>
      <StoreSearch
        renderAction={(store) => <EditStoreButton store={store} />}
      />
    </Page>
  );
}
