import type { ReactNode } from "react";

import { useErrorMessage } from "@/hooks/ui/use-error-message";

import { Banner } from "./banner";

type ErrorBannerProps = {
  error: Error | null;
  /** Names what failed. Without it, the error's message is the title. */
  title?: string;
};

/** Shows the translated message of a failed action, and nothing while `error` is null. */
export function ErrorBanner({ error, title }: ErrorBannerProps): ReactNode {
  const getErrorMessage = useErrorMessage();
  if (!error) return null;
  const message = getErrorMessage(error);
  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      {...(title ? { title, message } : { title: message })}
    />
  );
}
