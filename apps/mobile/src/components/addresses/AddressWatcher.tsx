import { useEffect } from "react";
import { useReplica } from "../../hooks";
import { fillAddresses } from "../../lib/addresses/Filling";

export function AddressWatcher(): null {
  const replica = useReplica();
  useEffect(() => fillAddresses(replica), [replica]);
  return null;
}
