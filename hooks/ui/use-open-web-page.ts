import { openBrowserAsync } from "expo-web-browser";

import { useServices } from "@/services/services-context";

import { useErrorToast } from "./use-error-message";
import { useLanguage } from "./use-language";

/** Returns a function that opens one of the app's web pages in the in-app browser, in the app's language. */
export function useOpenWebPage(): (page: "help" | "privacy" | "terms") => void {
  const { webUrl } = useServices();
  const language = useLanguage();
  const showError = useErrorToast();
  return (page) => {
    openBrowserAsync(`${webUrl}/${page}?lang=${language}`).catch(showError);
  };
}
