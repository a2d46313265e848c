import { type Href, useRouter } from "expo-router";

/** Shows a tab, closing the screens above the tabs instead of pushing a second copy of them. */
export function useOpenTab(): (href: Href) => void {
  const router = useRouter();
  return (href) =>
    router.canDismiss() ? router.dismissTo(href) : router.navigate(href);
}
