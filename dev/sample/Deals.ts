import type { Deal, DealDetails, Stage } from "@hailstep/domain";
import { addHours } from "date-fns/addHours";
import { sortBy } from "es-toolkit";
import { randomUUID } from "node:crypto";
import type { Phone } from "../drive";
import { pushAll } from "./Crew";
import type { Sample } from "./Crew";
import { roofPicture, uploadRoofPhoto } from "./RoofPhotos";

type Story = { stages: Stage[]; details: Partial<DealDetails> };

// Sample data: made-up jobs, insurers and claims, oldest first.
const CLAIM = { insurer: "Sample Mutual", claimNumber: "SAMPLE-20417" };
const STORIES: Story[] = [
  {
    stages: ["inspected", "proposal", "won"],
    details: { ...CLAIM, value: 18400, roofType: "asphalt", roofAge: 16 },
  },
  {
    stages: ["inspected", "lost"],
    details: { value: 9800, lostReason: "no_damage" },
  },
  {
    stages: ["inspected", "proposal"],
    details: { ...CLAIM, value: 24750, roofType: "metal", roofAge: 22 },
  },
  { stages: ["inspected"], details: { value: 13200, roofType: "asphalt" } },
];
const CAPTIONS = ["Sample: hit on the west slope", "Sample: test square"];

async function play(rep: Phone, deal: Deal, story: Story): Promise<void> {
  const { pinId, id: dealId, door } = deal;
  const ref = { pinId, dealId };
  const after = (hours: number): { madeAt: string } => ({
    madeAt: addHours(deal.createdAt, hours).toISOString(),
  });
  const text = "Walked the roof with the homeowner.";
  await pushAll(rep, [
    ...story.stages.map((stage, step) =>
      rep.change("moveDeal", { ...ref, stage }, after(2 + step * 20)),
    ),
    rep.change("addDealNote", { ...ref, text, noteId: randomUUID() }, after(2)),
    rep.change("editDeal", {
      ...ref,
      details: story.details,
      noteId: randomUUID(),
    }),
  ]);
  for (const [index, caption] of CAPTIONS.entries()) {
    const { lat, lng } = door;
    const photo = { pinId, caption, lat, lng, takenAt: after(2).madeAt };
    await uploadRoofPhoto(rep, roofPicture(lng + index), photo);
  }
}

/** Carries each rep's older appointments on through the stages. */
export async function seedDeals({ company, reps }: Sample): Promise<void> {
  const deals = sortBy((await company.rows("deals")) as Deal[], ["createdAt"]);
  for (const rep of reps) {
    const own = deals.filter(({ assigneeId }) => assigneeId === rep.id);
    for (const [index, deal] of own.slice(0, -1).entries()) {
      const story = STORIES[index];
      if (story) await play(rep, deal, story);
    }
  }
}
