import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import type { FieldValues } from "react-hook-form";
import type { TextInputProps } from "react-native";
import { Field } from "./Field";
import type { BoundProps } from "./Field";
import { Input } from "./Input";

const KEYPADS = {
  text: {},
  name: { autoCapitalize: "words", autoCorrect: false },
  email: { inputMode: "email", autoCapitalize: "none", autoCorrect: false },
  phone: { inputMode: "tel" },
  digits: { inputMode: "numeric" },
  decimal: { inputMode: "decimal" },
} satisfies Record<string, TextInputProps>;

type TextFieldProps<Values extends FieldValues, Parsed> = TextInputProps &
  BoundProps<Values, Parsed> & { keypad?: keyof typeof KEYPADS };

export function TextField<Values extends FieldValues, Parsed>({
  control,
  name,
  label,
  hint,
  keypad = "text",
  ...props
}: TextFieldProps<Values, Parsed>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <Input
        {...KEYPADS[keypad]}
        {...props}
        // The form takes a person to the first field that has an error.
        ref={field.ref}
        aria-label={label}
        invalid={fieldState.invalid}
        value={field.value ?? ""}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
      />
    </Field>
  );
}
