import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  preferencesSchema,
  usePreferences,
} from "@/hooks/preferences/use-preferences";

import { RowGroup } from "../../ui/card";
import { ChoiceRow } from "../../ui/choice-row";
import { Sheet } from "../../ui/screen";
import { Footnote } from "../../ui/section";

export function LanguageSheet(): ReactNode {
  const { t } = useTranslation("accounts");
  const { preferences, updatePreferences } = usePreferences();
  return (
    <Sheet title={t("language.title")}>
      <RowGroup role="radiogroup">
        {preferencesSchema.shape.language.options.map((language) => (
          <ChoiceRow
            key={language}
            title={t(`language.${language}`)}
            isSelected={language === preferences.language}
            onPress={() => updatePreferences({ language })}
          />
        ))}
      </RowGroup>
      <Footnote>{t("language.note")}</Footnote>
    </Sheet>
  );
}

export function AppearanceSheet(): ReactNode {
  const { t } = useTranslation("accounts");
  const { preferences, updatePreferences } = usePreferences();
  return (
    <Sheet title={t("appearance.title")}>
      <RowGroup role="radiogroup">
        {preferencesSchema.shape.appearance.options.map((appearance) => (
          <ChoiceRow
            key={appearance}
            title={t(`appearance.${appearance}`)}
            isSelected={appearance === preferences.appearance}
            onPress={() => updatePreferences({ appearance })}
          />
        ))}
      </RowGroup>
      <Footnote>{t("appearance.note")}</Footnote>
    </Sheet>
  );
}
