import type { ReactNode } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";

import { TextField, type TextFieldProps } from "./text-field";

export type FormFieldProps<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  "value" | "onChangeText"
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Shown while the value fails the form's schema, whose own messages are not translated. */
  invalidMessage: string;
};

/** A `TextField` bound to a react-hook-form field. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  error,
  ...props
}: FormFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.invalid ? invalidMessage : error}
      {...props}
    />
  );
}
