import type { ChangeName, Payload } from "@hailstep/domain";
import { Failure } from "../Failure";
import type { AppReplica } from "./Model";

/** Resolves once storage has the change, or rejects with a `Failure`. */
export type Save = <N extends ChangeName>(
  name: N,
  payload: Payload<N>,
) => Promise<void>;

export function saverOf(replica: AppReplica): Save {
  return async (name, payload) => {
    const refusal = await replica.save(name, payload);
    if (refusal) throw new Failure(refusal);
  };
}
