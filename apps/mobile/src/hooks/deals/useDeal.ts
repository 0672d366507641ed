import { goesBy, mayManage } from "@hailstep/domain";
import type { Deal } from "@hailstep/domain";
import { useFollowDoors, useMember, usePinRows } from "../sync";

type Found = { deal: Deal | undefined; isLoading: boolean; mayEdit: boolean };

/** A deal by its id or an alias, with its pin, notes and photos kept current. */
export function useDeal(ref: { pinId: string; dealId: string }): Found {
  const { membership } = useMember();
  const { rows, isLoading } = usePinRows("deals", ref.pinId);
  const deal = rows.find((row) => goesBy(row, ref.dealId));
  useFollowDoors(deal ? [deal.door] : []);
  return { deal, isLoading, mayEdit: !!deal && mayManage(membership, deal) };
}
