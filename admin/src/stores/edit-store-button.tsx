import { getDistanceMeters } from "@notinha/domain/geography/distance";
import {
  formatPin,
  LONG_MOVE_METERS,
  parsePin,
} from "@notinha/domain/moderation/pin";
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
import { formatDistance } from "../messages/format";
import { MESSAGES } from "../messages/messages";
import { PinDiagram } from "./pin-diagram";

const TEXTS = MESSAGES.stores;

function EditStoreDialog({
  initialStore,
  onClose,
}: {
  initialStore: StoreSummary;
  onClose: () => void;
}): ReactNode {
  const showNotice = useShowNotice();
  // Only the fields that differ from this version are sent, also when the page refreshes meanwhile.
  const [store] = useState(initialStore);
  const [name, setName] = useState(store.name);
  const [address, setAddress] = useState(store.address);
  const [pinText, setPinText] = useState(formatPin(store));
  const [confirmedPinText, setConfirmedPinText] = useState<string | null>(null);
  const action = useAction("editStore", () => {
    showNotice(TEXTS.savedNotice);
    onClose();
  });

  const pin = parsePin(pinText);
  const isNameValid = storeNameSchema.safeParse(name).success;
  const isAddressValid = storeAddressSchema.safeParse(address).success;
  const isPinMoved = pin !== null && formatPin(pin) !== formatPin(store);
  const moveMeters = pin ? getDistanceMeters(store, pin) : 0;
  const isLongMove = moveMeters > LONG_MOVE_METERS;
  const isMoveConfirmed = confirmedPinText === pinText;
  const changes = {
    name: name.trim() === store.name ? null : name,
    address: address.trim() === store.address ? null : address,
    pin: isPinMoved ? pin : null,
  };
  const isChanged = Object.values(changes).some((value) => value !== null);
  const isValid = isNameValid && isAddressValid && pin !== null;

  return (
    <FormDialog
      title={TEXTS.edit}
      action={action}
      canSubmit={isChanged && isValid && (!isLongMove || isMoveConfirmed)}
      onSubmit={() => action.mutate({ storeId: store.id, ...changes })}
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
      {isLongMove && (
        <label className="banner warning checkbox">
          <input
            type="checkbox"
            checked={isMoveConfirmed}
            onChange={({ target }) =>
              setConfirmedPinText(target.checked ? pinText : null)
            }
          />
          {TEXTS.confirmLongMove(formatDistance(moveMeters))}
        </label>
      )}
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
        <EditStoreDialog
          initialStore={store}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
