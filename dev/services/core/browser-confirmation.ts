import type { Confirmation } from "@/services/core/types";

function createTextElement(tagName: string, text: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent: text });
}

/** `Alert.alert` does nothing in a browser. The dialog's styles are in `preview.css`. */
export function requestBrowserConfirmation(
  confirmation: Confirmation,
): Promise<boolean> {
  const dialog = document.createElement("dialog");
  dialog.className = "confirmation";
  dialog.role = "alertdialog";
  dialog.ariaLabel = confirmation.title;

  const cancelButton = createTextElement("button", confirmation.cancelLabel);
  cancelButton.onclick = () => dialog.close();
  const confirmButton = createTextElement("button", confirmation.confirmLabel);
  confirmButton.className = confirmation.isDestructive
    ? "destructive"
    : "primary";
  confirmButton.onclick = () => dialog.close("confirmed");
  const actions = document.createElement("footer");
  actions.append(cancelButton, confirmButton);

  dialog.append(
    createTextElement("h2", confirmation.title),
    createTextElement("p", confirmation.message),
    actions,
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue === "confirmed");
    };
  });
}
