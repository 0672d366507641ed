import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import type {
  DefaultValues,
  FieldValues,
  UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";
import { describeError } from "../lib/Failure";
import { useUnlessBusy } from "./useUnlessBusy";

export type ZodForm<Typed extends FieldValues, Parsed> = UseFormReturn<
  Typed,
  unknown,
  Parsed
> & {
  /** Checks and saves. Taps that come while it is saving do nothing. */
  submit(): Promise<void>;
  isSaving: boolean;
  /** Why the last save failed, in words. The form stays filled. */
  failure: string | undefined;
};

/** A form that is checked by the schema that the server checks it by. */
export function useZodForm<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
  defaultValues: DefaultValues<Typed>,
  save: (values: Parsed) => Promise<unknown>,
): ZodForm<Typed, Parsed> {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const unlessBusy = useUnlessBusy();

  const submit = (): Promise<void> =>
    unlessBusy(async () => {
      try {
        await form.handleSubmit((values) => save(values))();
      } catch (error) {
        form.setError("root", { message: describeError(error) });
      }
    });

  const { isSubmitting: isSaving, errors } = form.formState;
  return { ...form, submit, isSaving, failure: errors.root?.message };
}
