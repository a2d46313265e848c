import { formatPin, parsePin } from "@notinha/domain/moderation/pin";
import {
  storeAddressSchema,
  storeNameSchema,
  type StoreSummary,
} from "@notinha/domain/stores/store";
import { type ReactNode, useState } from "react";

import { useAction } from "../api/use-operation";
import { Button } from "../components/button";
import { Field } from "../components/field";
import { FormDialog } from "../components/form-dialog";
import { useShowNotice } from "../components/notice";
import { MESSAGES } from "../messages/messages";
import { PinDiagram } from "./pin-diagram";

const TEXTS = MESSAGES.stores;

function EditStoreDialog({
  store,
  onClose,
}: {
  store: StoreSummary;
  onClose: () => void;
}): ReactNode {
  const showNotice = useShowNotice();
  const [name, setName] = useState(store.name);
  const [address, setAddress] = useState(store.address);
  const [pinText, setPinText] = useState(formatPin(store));
  const action = useAction("editStore", () => {
    showNotice(TEXTS.savedNotice);
    onClose();
  });

  const pin = parsePin(pinText);
  const isNameValid = storeNameSchema.safeParse(name).success;
  const isAddressValid = storeAddressSchema.safeParse(address).success;
  const isPinMoved = pin !== null && formatPin(pin) !== formatPin(store);
  const isChanged =
    isPinMoved ||
    name.trim() !== store.name ||
    address.trim() !== store.address;

  return (
    <FormDialog
      title={TEXTS.edit}
      action={action}
      canSubmit={isChanged && isNameValid && isAddressValid && pin !== null}
      onSubmit={() =>
        action.mutate({
          storeId: store.id,
          name,
          address,
          pin: isPinMoved ? pin : null,
        })
      }
      onClose={onClose}
    >
      <Field
        label={TEXTS.name}
        value={name}
        error={isNameValid ? null : TEXTS.nameError}
        onChange={({ target }) => setName(target.value)}
      />
      <Field
        label={TEXTS.address}
        value={address}
        error={isAddressValid ? null : TEXTS.addressError}
        onChange={({ target }) => setAddress(target.value)}
      />
      <Field
        label={TEXTS.pin}
        value={pinText}
        error={pin ? null : TEXTS.pinError}
        onChange={({ target }) => setPinText(target.value)}
      />
      <PinDiagram
        store={store}
        pin={pin ?? store}
        onMove={(coordinates) => setPinText(formatPin(coordinates))}
      />
    </FormDialog>
  );
}

export function EditStoreButton({ store }: { store: StoreSummary }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="text" onClick={() => setIsOpen(true)}>
        {TEXTS.edit}
      </Button>
      {isOpen && (
        <EditStoreDialog store={store} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
