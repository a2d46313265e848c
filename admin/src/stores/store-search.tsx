import type { City } from "@notinha/domain/geography/area";
import type { StoreSummary } from "@notinha/domain/stores/store";
import { type ReactNode, useState } from "react";

import { useOperationQuery } from "../api/use-operation";
import { Button } from "../components/button";
import { SearchField } from "../components/search-field";
import { EmptyState, RemoteContent } from "../components/states";
import { MESSAGES } from "../messages/messages";

const TEXTS = MESSAGES.stores;

type StoreSearchProps = { renderAction: (store: StoreSummary) => ReactNode };

function CityPicker({
  onSelect,
}: {
  onSelect: (city: City) => void;
}): ReactNode {
  const [query, setQuery] = useState("");
  const results = useOperationQuery("findCities", query ? { query } : null);
  return (
    <>
      <SearchField label={TEXTS.searchCity} onSearch={setQuery} />
      {query ? (
        <RemoteContent remote={results}>
          {({ cities }) =>
            cities.length === 0 ? (
              <EmptyState icon="search" message={MESSAGES.noResults} />
            ) : (
              <ul className="card rows">
                {cities.map((city) => (
                  <li key={city.id}>
                    <button className="row" onClick={() => onSelect(city)}>
                      <strong>
                        {city.name}, {city.stateCode}
                      </strong>
                    </button>
                  </li>
                ))}
              </ul>
            )
          }
        </RemoteContent>
      ) : (
        <EmptyState
          icon="stores"
          title={TEXTS.emptyTitle}
          message={TEXTS.empty}
        />
      )}
    </>
  );
}

function StoreList({
  cityId,
  renderAction,
}: StoreSearchProps & { cityId: string }): ReactNode {
  const [query, setQuery] = useState("");
  const results = useOperationQuery("findStores", { cityId, query });
  return (
    <>
      <SearchField label={TEXTS.search} onSearch={setQuery} />
      <RemoteContent remote={results}>
        {({ stores }) =>
          stores.length === 0 ? (
            <EmptyState icon="search" message={TEXTS.noStores} />
          ) : (
            <ul className="card rows">
              {stores.map((store) => (
                <li key={store.id} className="row">
                  <span className="stack-tight">
                    <strong>{store.name}</strong>
                    <span className="caption">{store.address}</span>
                  </span>
                  {store.locationPrecision !== "exact" && (
                    <span className="badge warning">{TEXTS.approximate}</span>
                  )}
                  {renderAction(store)}
                </li>
              ))}
            </ul>
          )
        }
      </RemoteContent>
    </>
  );
}

/** Asks for a city, then lists its stores. */
export function StoreSearch({ renderAction }: StoreSearchProps): ReactNode {
  const [city, setCity] = useState<City | null>(null);
  if (!city) return <CityPicker onSelect={setCity} />;
  return (
    <>
      <div className="chips">
        <h2>
          {city.name}, {city.stateCode}
        </h2>
        <Button variant="text" onClick={() => setCity(null)}>
          {MESSAGES.change}
        </Button>
      </div>
      <StoreList cityId={city.id} renderAction={renderAction} />
    </>
  );
}
