import { addMinutes } from "date-fns/addMinutes";
import { Timestamp } from "firebase-admin/firestore";
import { amend } from "./Contention";
import { Refusal } from "./Refusal";
import type { Server } from "./Server";

export type Limit = { name: string; most: number; minutes: number };
type Window = { used: number; expiresAt: Timestamp };

/** Spends from a subject's allowance, or refuses as `rate_limited`. */
export async function spend(
  { db, now, keyedHash }: Server,
  limit: Limit,
  subject: string,
  amount = 1,
): Promise<void> {
  const ref = db.collection("limits").doc(keyedHash(limit.name, subject));
  await amend<Window>(ref, (held) => {
    const open = held && held.expiresAt.toDate() > now() ? held : undefined;
    const used = (open?.used ?? 0) + amount;
    if (used > limit.most) throw new Refusal("rate_limited");
    const end = Timestamp.fromDate(addMinutes(now(), limit.minutes));
    return { used, expiresAt: open?.expiresAt ?? end };
  });
}
