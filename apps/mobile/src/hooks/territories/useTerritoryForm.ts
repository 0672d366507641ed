import {
  colourSchema,
  nameSchema,
  outlineOf,
  territoryColour,
} from "@hailstep/domain";
import type { Territory } from "@hailstep/domain";
import type { Area } from "@hailstep/geo";
import { intersection, pickBy, xor } from "es-toolkit";
import { useState } from "react";
import { v4 as uuid } from "uuid";
import { z } from "zod";
import {
  useCallMutation,
  useMember,
  useRows,
  useTeam,
  useUnsavedGuard,
  useZodForm,
} from "..";
import type { ZodForm } from "..";
import { t } from "../../i18n";
import { toast } from "../../stores";

const schema = z.object({
  name: nameSchema,
  colour: colourSchema,
  repIds: z.array(z.string()),
});
type Values = z.infer<typeof schema>;

type TerritoryForm = {
  id: string;
  form: ZodForm<Values, Values>;
  area: Area | null;
  setArea(area: Area | null): void;
  /** Leaves without the question about unsaved entries. */
  finish(jobId: string | null): void;
};

export function useTerritoryForm(
  territory: Territory | undefined,
  onFinished: (jobId: string | null) => void,
): TerritoryForm {
  const { workspaceId } = useMember();
  const others = useRows("territories").rows.length;
  const memberIds = useTeam().members.map((member) => member.id);
  const saving = useCallMutation("saveTerritories");
  const [{ id, outline, ...held }] = useState(() => ({
    id: territory?.id ?? uuid(),
    outline: territory ? outlineOf(territory) : null,
    name:
      territory?.name ?? t("territories.defaultName", { number: others + 1 }),
    colour: territory?.colour ?? territoryColour(others),
    repIds: territory?.repIds ?? [],
  }));
  const [drawn, setArea] = useState<Area | null>();

  // Only what was altered is sent, so that another admin's edit stands.
  const form = useZodForm(schema, held, async ({ repIds, ...values }) => {
    const isReassigned = !territory || xor(repIds, held.repIds).length > 0;
    const altered = {
      ...pickBy(values, (value, key) => !territory || value !== held[key]),
      ...(drawn && { polygon: drawn }),
      ...(isReassigned && { repIds: intersection(repIds, memberIds) }),
    };
    const territories = [{ id, ...altered }];
    const { jobId } = await saving.mutateAsync({ workspaceId, territories });
    toast(t("territories.saved"));
    finish(jobId);
  });
  const release = useUnsavedGuard(
    form.formState.isDirty || drawn !== undefined,
  );

  function finish(jobId: string | null): void {
    release();
    onFinished(jobId);
  }
  return {
    id,
    form,
    area: drawn === undefined ? outline : drawn,
    setArea,
    finish,
  };
}
