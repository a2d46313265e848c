import { useCallback, useEffect, useState } from "react";
import { Keyboard } from "react-native";

export type Confirmation = { message: string; undo: () => void };

export type ItemEntry = {
  text: string;
  /** True from the field's focus until the keyboard closes with no text left. */
  isActive: boolean;
  /** Names the item that was last added, until the entry ends. */
  confirmation: Confirmation | null;
  setText: (text: string) => void;
  startEntry: () => void;
  confirmAddition: (confirmation: Confirmation) => void;
  undoAddition: () => void;
  finishEntry: () => void;
};

/** The state of typing items, during which List detail gives its space to the suggestions. */
export function useItemEntry(): ItemEntry {
  const [text, setText] = useState("");
  const [isKeyboardOpen, setIsKeyboardOpen] = useState(false);
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);

  const closeKeyboard = useCallback(() => {
    Keyboard.dismiss();
    setIsKeyboardOpen(false);
    setConfirmation(null);
  }, []);

  useEffect(() => {
    if (!isKeyboardOpen) return;
    // Android's back button hides the keyboard but keeps the field focused, so the next tap would not fire `onFocus`.
    const subscription = Keyboard.addListener("keyboardDidHide", closeKeyboard);
    return () => subscription.remove();
  }, [isKeyboardOpen, closeKeyboard]);

  return {
    text,
    isActive: isKeyboardOpen || text !== "",
    confirmation,
    setText,
    startEntry: () => setIsKeyboardOpen(true),
    confirmAddition(newConfirmation) {
      setText("");
      setConfirmation(newConfirmation);
    },
    undoAddition() {
      confirmation?.undo();
      setConfirmation(null);
    },
    finishEntry() {
      closeKeyboard();
      setText("");
    },
  };
}
