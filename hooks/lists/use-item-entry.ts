import { useEffect, useState } from "react";
import { Keyboard } from "react-native";

export type ItemEntry = {
  text: string;
  /** True from the field's focus until the keyboard closes with no text left. */
  isActive: boolean;
  /** Names the item that was last added, until the entry ends. */
  confirmation: string | null;
  setText: (text: string) => void;
  startEntry: () => void;
  confirmAddition: (confirmation: string) => void;
  finishEntry: () => void;
};

/** The state of typing items, during which List detail gives its space to the suggestions. */
export function useItemEntry(): ItemEntry {
  const [text, setText] = useState("");
  const [isKeyboardOpen, setIsKeyboardOpen] = useState(false);
  const [confirmation, setConfirmation] = useState<string | null>(null);

  useEffect(() => {
    if (!isKeyboardOpen) return;
    const subscription = Keyboard.addListener("keyboardDidHide", () => {
      // Android's back button hides the keyboard but keeps the focus, so the next tap would report none.
      Keyboard.dismiss();
      setIsKeyboardOpen(false);
      setConfirmation(null);
    });
    return () => subscription.remove();
  }, [isKeyboardOpen]);

  return {
    text,
    isActive: isKeyboardOpen || text !== "",
    confirmation,
    setText,
    startEntry: () => setIsKeyboardOpen(true),
    confirmAddition(message) {
      setText("");
      setConfirmation(message);
    },
    finishEntry() {
      Keyboard.dismiss();
      setIsKeyboardOpen(false);
      setConfirmation(null);
      setText("");
    },
  };
}
