import { z } from "zod";

/** The fields of a row whose status or stage two devices may contest. */
export const versionedShape = {
  /** Rises only when a person changes the status or stage. */
  version: z.int().min(0),
  /** The device that made every version after `since`. */
  changedOn: z
    .strictObject({ deviceId: z.string(), since: z.int() })
    .nullable(),
};
type Versioned = z.infer<z.ZodObject<typeof versionedShape>>;

type Claim = { deviceId: string; baseVersion: number };

function lastVersionFromElsewhere(row: Versioned, deviceId: string): number {
  return row.changedOn?.deviceId === deviceId
    ? row.changedOn.since
    : row.version;
}

/**
 * Whether another device has changed the row since this one last saw it. A
 * base above the row's is from before it was deleted, and counts too.
 */
export function isInConflict(row: Versioned, claim: Claim): boolean {
  return (
    claim.baseVersion > row.version ||
    lastVersionFromElsewhere(row, claim.deviceId) > claim.baseVersion
  );
}

export function nextVersion(row: Versioned, deviceId: string): Versioned {
  return {
    version: row.version + 1,
    changedOn: { deviceId, since: lastVersionFromElsewhere(row, deviceId) },
  };
}
