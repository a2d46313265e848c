import type { ComponentProps, ReactNode } from "react";

type ButtonProps = ComponentProps<"button"> & {
  variant?: "primary" | "secondary" | "destructive" | "text";
  isLoading?: boolean;
};

export function Button({
  variant = "secondary",
  isLoading = false,
  disabled,
  ...props
}: ButtonProps): ReactNode {
  return (
    <button
      type="button"
      className={`button ${variant}`}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      {...props}
    />
  );
}
