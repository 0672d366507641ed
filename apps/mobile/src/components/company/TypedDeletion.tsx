import { isTypedName } from "@hailstep/domain";
import type { ReactNode } from "react";
import { z } from "zod";
import { Button, Callout, Screen, TextField } from "..";
import { useZodForm } from "../../hooks";

type TypedDeletionProps = {
  /** What must be typed, and the label of the field that asks for it. */
  name: string;
  label: string;
  action: string;
  /** What the deletion does. */
  children: ReactNode;
  onDelete(typed: string): Promise<void>;
};

/** A whole screen that deletes something once its name has been typed. */
export function TypedDeletion(props: TypedDeletionProps): ReactNode {
  const { name, label, action, children, onDelete } = props;
  const typed = z
    .string()
    .refine((text) => isTypedName(text, name), "typed_wrong");
  const form = useZodForm(z.object({ typed }), { typed: "" }, (values) =>
    onDelete(values.typed),
  );
  return (
    <Screen
      footer={
        <>
          <Callout tone="bad" text={form.failure} />
          <Button
            kind="destructive"
            icon="delete-outline"
            label={action}
            busy={form.isSaving}
            onPress={form.submit}
          />
        </>
      }
    >
      {children}
      <TextField
        control={form.control}
        name="typed"
        label={`${label}: ${name}`}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Screen>
  );
}
