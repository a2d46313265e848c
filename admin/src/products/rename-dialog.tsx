import {
  productNameSchema,
  type ProductSummary,
} from "@notinha/domain/products/product";
import { type ReactNode, useState } from "react";

import { useAction } from "../api/use-operation";
import { Field } from "../components/field";
import { FormDialog } from "../components/form-dialog";
import { useShowNotice } from "../components/notice";
import { MESSAGES } from "../messages/messages";

const TEXTS = MESSAGES.products;

export function RenameDialog({
  product,
  onClose,
}: {
  product: ProductSummary;
  onClose: () => void;
}): ReactNode {
  const showNotice = useShowNotice();
  const [name, setName] = useState(product.canonicalName);
  const action = useAction("renameProduct", () => {
    showNotice(TEXTS.renamedNotice);
    onClose();
  });
  const isValid = productNameSchema.safeParse(name).success;
  return (
    <FormDialog
      title={TEXTS.rename}
      action={action}
      canSubmit={isValid && name.trim() !== product.canonicalName}
      onSubmit={() => action.mutate({ productId: product.id, name })}
      onClose={onClose}
    >
      <Field
        label={TEXTS.name}
        value={name}
        error={isValid ? null : TEXTS.nameError}
        onChange={({ target }) => setName(target.value)}
      />
    </FormDialog>
  );
}
