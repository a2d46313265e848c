import { searchCities } from "@notinha/domain/cities/cities";
import type { City } from "@notinha/domain/geography/area";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { RowGroup } from "../../ui/card";
import { Row } from "../../ui/row";
import { TextField } from "../../ui/text-field";

const MAX_SUGGESTION_COUNT = 4;

function formatCity({ name, stateCode }: City): string {
  return `${name}, ${stateCode}`;
}

type CityFieldProps = {
  /** Null while the typed text is not a chosen city. */
  city: City | null;
  isInvalid: boolean;
  onCityChange: (city: City | null) => void;
};

export function CityField({
  city,
  isInvalid,
  onCityChange,
}: CityFieldProps): ReactNode {
  const { t } = useTranslation("receipts");
  const [query, setQuery] = useState("");
  const suggestions = city
    ? []
    : searchCities(query).slice(0, MAX_SUGGESTION_COUNT);
  return (
    <>
      <TextField
        label={t("store.city")}
        value={city ? formatCity(city) : query}
        error={isInvalid ? t("store.cityInvalid") : null}
        selectTextOnFocus
        autoCorrect={false}
        onChangeText={(text) => {
          setQuery(text);
          onCityChange(null);
        }}
      />
      {suggestions.length > 0 && (
        <RowGroup>
          {suggestions.map((suggestion) => (
            <Row
              key={suggestion.id}
              isCompact
              title={formatCity(suggestion)}
              onPress={() => {
                onCityChange(suggestion);
                Keyboard.dismiss();
              }}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
