import { useTranslation } from "react-i18next";

/** Each `query` is Portuguese in both languages, as the names on receipts are. */
const COMMON_SEARCHES = [
  { key: "rice", query: "arroz" },
  { key: "beans", query: "feijão" },
  { key: "milk", query: "leite" },
  { key: "coffee", query: "café" },
  { key: "eggs", query: "ovos" },
  { key: "chicken", query: "frango" },
  { key: "oil", query: "óleo" },
  { key: "sugar", query: "açúcar" },
] as const;

type CommonSearch = (typeof COMMON_SEARCHES)[number] & { label: string };

/** Staples that a shopper can look up without typing. */
export function useCommonSearches(): CommonSearch[] {
  const { t } = useTranslation("prices");
  return COMMON_SEARCHES.map((search) => ({
    ...search,
    label: t(`commonSearches.${search.key}`),
  }));
}
