import { isAnyBrand } from "@notinha/domain/lists/item-kind";
import {
  type ComparableSubject,
  getItemId,
} from "@notinha/domain/lists/list-item";
import type { ItemSuggestion } from "@notinha/domain/lists/operations";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "@/components/ui/badge";
import { Banner } from "@/components/ui/banner";
import { RowGroup } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Section } from "@/components/ui/section";
import { SkeletonRows } from "@/components/ui/skeleton";
import type { ItemSuggestions } from "@/hooks/lists/use-item-suggestions";
import { useErrorMessage } from "@/hooks/ui/use-error-message";
import { useFormat } from "@/hooks/ui/use-format";

import { SubjectRow } from "./subject-row";

type SelectionProps = { onSelect: (subject: ComparableSubject) => void };

function SuggestionRow({
  suggestion: { subject, lowestPriceCents },
  onSelect,
}: SelectionProps & { suggestion: ItemSuggestion }): ReactNode {
  const { t } = useTranslation("lists");
  const { formatUnitPrice } = useFormat();
  const price =
    lowestPriceCents && formatUnitPrice(lowestPriceCents, subject.unit);
  return (
    <SubjectRow
      subject={subject}
      subtitle={price ? t("fromPrice", { price }) : undefined}
      trailing={
        isAnyBrand(subject) ? (
          <Badge label={t("anyBrand")} />
        ) : (
          <Icon name="plus" color="primary" />
        )
      }
      onPress={() => onSelect(subject)}
    />
  );
}

export function SuggestionRows({
  suggestions,
  source,
  isLoading,
  error,
  refetch,
  onSelect,
}: SelectionProps & ItemSuggestions): ReactNode {
  const { t } = useTranslation(["lists", "common"]);
  const getErrorMessage = useErrorMessage();
  return (
    <>
      {suggestions.length > 0 && (
        <Section
          title={t(
            source === "server"
              ? "detail.suggestions"
              : "detail.savedSuggestions",
          )}
        >
          <RowGroup>
            {suggestions.map((suggestion) => (
              <SuggestionRow
                key={getItemId(suggestion.subject)}
                suggestion={suggestion}
                onSelect={onSelect}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {isLoading && <SkeletonRows rowCount={3} />}
      {error && (
        <Banner
          icon="alert-circle-outline"
          title={t("detail.suggestionsFailed")}
          message={getErrorMessage(error)}
          action={{ label: t("common:retry"), onPress: refetch }}
        />
      )}
    </>
  );
}
