import { countDaysBetween } from "@notinha/domain/calendar";
import type { Language, LocalDate } from "@notinha/domain/primitives";
import { format, isSameDay, parseISO, subDays } from "date-fns";
import { enUS } from "date-fns/locale/en-US";
import { ptBR } from "date-fns/locale/pt-BR";
import { upperFirst } from "es-toolkit";

import { i18n } from "../i18n/i18n";

const LOCALES = { pt: ptBR, en: enUS };

const DATE_PATTERNS = {
  short: { pt: "d MMM", en: "MMM d" },
  medium: { pt: "d MMM yyyy", en: "MMM d, yyyy" },
  long: { pt: "d 'de' MMMM", en: "MMMM d" },
  full: { pt: "d 'de' MMMM 'de' yyyy", en: "MMMM d, yyyy" },
  month: { pt: "MMMM", en: "MMMM" },
  shortMonth: { pt: "MMM", en: "MMM" },
  shortMonthYear: { pt: "MMM yyyy", en: "MMM yyyy" },
  monthYear: { pt: "MMMM 'de' yyyy", en: "MMMM yyyy" },
};
export type DateStyle = keyof typeof DATE_PATTERNS;

const MAX_AGE_IN_DAYS = 59;
const MAX_AGE_IN_MONTHS = 24;
const DAYS_PER_MONTH = 30;
const DAYS_PER_YEAR = 365;

/** `date` is `yyyy-MM-dd`, or `yyyy-MM` for the month styles. */
export function formatDate(
  language: Language,
  date: LocalDate,
  style: DateStyle = "short",
): string {
  return format(parseISO(date), DATE_PATTERNS[style][language], {
    locale: LOCALES[language],
  });
}

/** "hoje", "ontem", "há 12 dias", "há 3 meses" or "há 2 anos". */
export function formatAge(
  language: Language,
  date: LocalDate,
  today: LocalDate,
): string {
  const t = i18n.getFixedT(language);
  const dayCount = countDaysBetween(date, today);
  if (dayCount <= 0) return t("format.today");
  if (dayCount === 1) return t("format.yesterday");
  if (dayCount <= MAX_AGE_IN_DAYS) return t("format.daysAgo", { dayCount });
  const monthCount = Math.floor(dayCount / DAYS_PER_MONTH);
  if (monthCount <= MAX_AGE_IN_MONTHS)
    return t("format.monthsAgo", { monthCount });
  return t("format.yearsAgo", {
    yearCount: Math.floor(dayCount / DAYS_PER_YEAR),
  });
}

/** "Hoje, 09:40", "Ontem, 18:05" or "8 jan, 11:30", in the device's time zone. */
export function formatTimestamp(
  language: Language,
  timestamp: number,
  now: number,
): string {
  const t = i18n.getFixedT(language);
  const options = { locale: LOCALES[language] };
  const time = format(timestamp, "p", options);
  if (isSameDay(timestamp, now))
    return `${upperFirst(t("format.today"))}, ${time}`;
  if (isSameDay(timestamp, subDays(now, 1)))
    return `${upperFirst(t("format.yesterday"))}, ${time}`;
  return `${format(timestamp, DATE_PATTERNS.short[language], options)}, ${time}`;
}
