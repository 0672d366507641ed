import { nameSchema } from "@hailstep/domain";
import type { PlannedRoute } from "@hailstep/domain";
import { useState } from "react";
import { v4 as newId } from "uuid";
import { z } from "zod";
import { useSave, useZodForm } from "..";
import type { ZodForm } from "..";
import { nameWith } from "../../lib/routes/Wording";

const schema = z.object({ name: nameSchema, isDraft: z.boolean() });
type Values = z.infer<typeof schema>;

/** Saves planned routes under one name. A second try saves only those left. */
export function useRouteForm(
  routes: PlannedRoute[],
  suggestion: string,
  onSaved: (routeIds: string[]) => void,
): ZodForm<Values, Values> {
  const save = useSave();
  const [saved] = useState(() => new Map<PlannedRoute, string>());
  const defaults = { name: suggestion, isDraft: false };
  return useZodForm(schema, defaults, async ({ name: stem, isDraft }) => {
    for (const [index, route] of routes.entries()) {
      if (saved.has(route)) continue;
      const routeId = newId();
      const part = ` (${index + 1}/${routes.length})`;
      const name = routes.length > 1 ? nameWith(stem, part) : stem;
      await save("createRoute", { ...route, routeId, name, isDraft });
      saved.set(route, routeId);
    }
    onSaved([...saved.values()]);
  });
}
