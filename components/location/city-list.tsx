import { searchCities } from "@notinha/domain/cities/cities";
import type { City } from "@notinha/domain/geography/area";
import { type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../ui/empty-state";
import { ListScreen } from "../ui/list-screen";
import { SearchField } from "../ui/search-field";

const MAX_QUERY_LENGTH = 100;

type CityListProps = {
  variant: "tab" | "sheet";
  title: string;
  /** These three show until the user searches. */
  suggestions: { title: string; items: City[] };
  header?: ReactNode;
  footer?: ReactNode;
  renderCity: (city: City) => ReactNode;
};

/** A screen that searches all of Brazil's cities. */
export function CityList({
  variant,
  title,
  suggestions,
  header,
  footer,
  renderCity,
}: CityListProps): ReactNode {
  const { t } = useTranslation("accounts");
  const [text, setText] = useState("");
  const query = useDeferredValue(text.trim());
  const results = useMemo(
    () => (query ? { items: searchCities(query) } : null),
    [query],
  );
  return (
    <ListScreen
      variant={variant}
      title={title}
      footer={!results && footer}
      toolbar={
        <SearchField
          value={text}
          onChangeText={setText}
          placeholder={t("city.search")}
          autoCapitalize="words"
          maxLength={MAX_QUERY_LENGTH}
        />
      }
      listHeader={!results && header}
      sections={[{ key: "cities", ...(results ?? suggestions) }]}
      getKey={(city) => city.id}
      renderItem={renderCity}
      empty={
        <EmptyState
          illustration="map"
          icon="help"
          title={t("city.noResults")}
          message={t("city.noResultsHint")}
        />
      }
    />
  );
}
