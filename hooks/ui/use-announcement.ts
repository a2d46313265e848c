import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Makes VoiceOver speak `text` when it appears or changes, because `aria-live` has no effect on iOS. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text && Platform.OS === "ios")
      AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
