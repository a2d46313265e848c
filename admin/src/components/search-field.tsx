import { MAX_QUERY_LENGTH } from "@notinha/domain/moderation/operations";
import { debounce } from "es-toolkit";
import { type ReactNode, useEffect, useMemo } from "react";

import { Icon } from "./icon";

const DEBOUNCE_MS = 250;

type SearchFieldProps = {
  label: string;
  defaultQuery?: string;
  /** Called with the trimmed text when typing pauses. Must keep its identity between renders. */
  onSearch: (query: string) => void;
};

export function SearchField({
  label,
  defaultQuery,
  onSearch,
}: SearchFieldProps): ReactNode {
  const scheduleSearch = useMemo(
    () => debounce(onSearch, DEBOUNCE_MS),
    [onSearch],
  );
  useEffect(() => scheduleSearch.cancel, [scheduleSearch]);
  return (
    <div className="search-field">
      <Icon name="search" />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={MAX_QUERY_LENGTH}
        defaultValue={defaultQuery}
        onChange={({ target }) => scheduleSearch(target.value.trim())}
      />
    </div>
  );
}
