import { xor } from "es-toolkit";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import type { FieldValues } from "react-hook-form";
import { Row } from "../layout/Stack";
import { Chip } from "./Chip";
import { Field } from "./Field";
import type { BoundProps } from "./Field";

export type Option<Value> = {
  value: Value;
  label: string;
  leading?: ReactNode;
};

type GroupProps<Value> = {
  label: string;
  hint?: string;
  error?: string;
  options: readonly Option<Value>[];
};

type ChipGroupProps<Value> = GroupProps<Value> & {
  role: "radio" | "checkbox";
  chosen: readonly (Value | undefined)[];
  onPress(value: Value): void;
};

function ChipGroup<Value>(props: ChipGroupProps<Value>): ReactNode {
  const { options, role, chosen, onPress, ...field } = props;
  return (
    <Field {...field}>
      <Row
        wrap
        role={role === "radio" ? "radiogroup" : "group"}
        aria-label={field.label}
      >
        {options.map(({ value, ...option }) => (
          <Chip
            {...option}
            key={String(value)}
            role={role}
            selected={chosen.includes(value)}
            onPress={() => onPress(value)}
          />
        ))}
      </Row>
    </Field>
  );
}

type ChoiceProps<Value> = GroupProps<Value> & {
  value: NoInfer<Value> | undefined;
  onChange(value: NoInfer<Value>): void;
};

/** One of a few options. */
export function Choice<const Value>(props: ChoiceProps<Value>): ReactNode {
  const { value, onChange, ...group } = props;
  return (
    <ChipGroup {...group} role="radio" chosen={[value]} onPress={onChange} />
  );
}

type MultiChoiceProps<Value> = GroupProps<Value> & {
  values: readonly Value[];
  onChange(values: Value[]): void;
};

/** Any number of a few options. */
export function MultiChoice<Value>(props: MultiChoiceProps<Value>): ReactNode {
  const { values, onChange, ...group } = props;
  return (
    <ChipGroup
      {...group}
      role="checkbox"
      chosen={values}
      onPress={(value) => onChange(xor(values, [value]))}
    />
  );
}

type ChoiceFieldProps<Values extends FieldValues, Parsed> = BoundProps<
  Values,
  Parsed
> & { options: readonly Option<unknown>[] };

/** `Choice`, tied to a form. */
export function ChoiceField<Values extends FieldValues, Parsed>({
  control,
  name,
  ...group
}: ChoiceFieldProps<Values, Parsed>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Choice
      {...group}
      error={fieldState.error?.message}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
