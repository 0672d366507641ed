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

export type PhaseCursor<State> = {
  /** Lacking up to release 1.1.0. Every phase then runs again, on `state`. */
  finished?: string[];
  state: Partial<State>;
};

/**
 * A job's `step` that goes through these in order. The cursor holds their names,
 * so a release that adds or moves a phase skips none in a job under way.
 */
export function inPhases<Params, State>(
  phases: Record<string, Phase<Params, State>>,
): Job<Params, PhaseCursor<State>>["step"] {
  return async (params, cursor, context) => {
    const { finished = [], state = {} } = cursor ?? {};
    const [current, ...later] = Object.entries(phases).filter(
      ([name]) => !finished.includes(name),
    );
    if (!current) return { cursor: null };

    const [name, phase] = current;
    const { again, progress, ...turn } = await phase(context, params, state);
    const next = {
      finished: again ? finished : [...finished, name],
      state: { ...state, ...turn.state },
    };
    return { cursor: again || later.length > 0 ? next : null, progress };
  };
}
