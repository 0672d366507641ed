import type { Import } from "@hailstep/domain";
import { amend, refuseWhilePaused } from "../core";
import type { Handler } from "../core";
import { importRef, newImport, repeated } from "./Imports";

export const startImport: Handler<"startImport"> = async (
  { workspaceId, importId: id, ...file },
  context,
) => {
  refuseWhilePaused(context.workspace);
  return amend<Import>(importRef(context, id), (held) =>
    held
      ? repeated(context, held, file.kind)
      : newImport(context, { ...file, id, state: "sending", jobId: null }),
  );
};
