import type { JobStatus } from "@hailstep/domain";
import type { Job, JobContext } from "./Job";

/** What a phase leaves for its own next step, and for the phases after it. */
type Turn<State> = {
  state?: Partial<State>;
  /** The phase has more to do. */
  again?: boolean;
  progress?: JobStatus["progress"];
};

export type Phase<Params, State = object> = (
  context: JobContext,
  params: Params,
  state: Partial<State>,
) => Promise<Turn<State>>;

export type PhaseCursor<State> = { phase: number; state: Partial<State> };

/** A job's `step` that goes through these in order. */
export function inPhases<Params, State>(
  ...phases: Phase<Params, State>[]
): Job<Params, PhaseCursor<State>>["step"] {
  return async (params, cursor, context) => {
    const { phase, state } = cursor ?? { phase: 0, state: {} };
    const turn = await phases[phase]?.(context, params, state);
    const next = {
      phase: turn?.again ? phase : phase + 1,
      state: { ...state, ...turn?.state },
    };
    const isDone = next.phase >= phases.length;
    return { cursor: isDone ? null : next, progress: turn?.progress };
  };
}
