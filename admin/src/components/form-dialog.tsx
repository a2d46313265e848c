import { type ReactNode, useEffect, useId, useRef } from "react";

import { MESSAGES } from "../messages/messages";
import { Button } from "./button";
import { ErrorBanner } from "./states";

type FormDialogProps = {
  title: string;
  submitLabel?: string;
  canSubmit: boolean;
  action: { isPending: boolean; error: Error | null };
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
};

/** A modal form that is open while it is mounted. After a failed save it stays open with its values. */
export function FormDialog({
  title,
  submitLabel = MESSAGES.save,
  canSubmit,
  action,
  onSubmit,
  onClose,
  children,
}: FormDialogProps): ReactNode {
  const titleId = useId();
  const dialogRef = useRef<HTMLDialogElement>(null);
  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog ref={dialogRef} aria-labelledby={titleId} onClose={onClose}>
      <form
        className="stack"
        onSubmit={(event) => {
          event.preventDefault();
          onSubmit();
        }}
      >
        <h2 id={titleId}>{title}</h2>
        {children}
        <ErrorBanner error={action.error} />
        <footer className="actions">
          <Button onClick={() => dialogRef.current?.close()}>
            {MESSAGES.cancel}
          </Button>
          <Button
            type="submit"
            variant="primary"
            disabled={!canSubmit}
            isLoading={action.isPending}
          >
            {submitLabel}
          </Button>
        </footer>
      </form>
    </dialog>
  );
}
