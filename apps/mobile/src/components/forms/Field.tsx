import type { ReactNode } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";
import { tCode } from "../../i18n";
import { Stack } from "../layout/Stack";
import { Text } from "../layout/Text";

/** The props that tie a field to a form. */
export type BoundProps<Values extends FieldValues, Parsed> = {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
};

type FieldProps = {
  label: string;
  hint?: string;
  /** The code from a schema's check. */
  error?: string;
  children: ReactNode;
};

/** A control between its label and its hint or error. */
export function Field({ label, hint, error, children }: FieldProps): ReactNode {
  return (
    <Stack gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" variant="label" colour="bad">
          {tCode(error)}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" colour="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
