import { useTranslation } from "react-i18next";

/** Each `query` is Portuguese in both languages, as the names on receipts are. */
const COMMON_SEARCHES = [
  { key: "rice", query: "arroz", icon: "rice", accent: "amber" },
  { key: "beans", query: "feijão", icon: "seed", accent: "brown" },
  { key: "milk", query: "leite", icon: "cup", accent: "blue" },
  { key: "coffee", query: "café", icon: "coffee", accent: "brown" },
  { key: "eggs", query: "ovos", icon: "egg", accent: "orange" },
  { key: "chicken", query: "frango", icon: "food-drumstick", accent: "red" },
  { key: "oil", query: "óleo", icon: "bottle-tonic", accent: "green" },
  { key: "sugar", query: "açúcar", icon: "spoon-sugar", accent: "pink" },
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
