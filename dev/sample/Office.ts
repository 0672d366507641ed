import type { Photo } from "@hailstep/domain";
import { housePinId } from "@hailstep/domain";
import { randomUUID } from "node:crypto";
import { pushAll } from "./Crew";
import type { Sample } from "./Crew";
import { SAMPLE_HOUSES } from "./Houses";

/** An evidence case begun for the first roof that has photos, and a backup. */
export async function seedOffice({ company, admin }: Sample): Promise<void> {
  const photos = (await company.rows("photos")) as Photo[];
  const cases = SAMPLE_HOUSES.map(housePinId)
    .filter((id) => photos.some(({ pinId }) => pinId === id))
    .slice(0, 1)
    .map((pinId) =>
      admin.change("saveCase", {
        caseId: randomUUID(),
        pinId,
        title: "Sample: hail on the west slope",
        signals: [],
        photoIds: photos.filter((p) => p.pinId === pinId).map(({ id }) => id),
      }),
    );
  await pushAll(admin, cases);
  await admin.call("backUpNow");
}
