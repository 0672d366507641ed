import { z } from "zod";

export type Env = Record<string, string | undefined>;

/** The settings that a deployment keeps in Secret Manager. */
export const SECRETS = ["CODE_SECRET", "SMTP_URL", "MEDIA_SECRET_KEY"];

export function isLoopback(address: string): boolean {
  const { hostname } = new URL(address);
  return ["localhost", "127.0.0.1", "[::1]"].includes(hostname);
}

/** A server's address: HTTPS, or plain HTTP on loopback only. */
export const webAddressSchema = z
  .url({ protocol: /^https?$/, abort: true })
  .refine(
    (address) => address.startsWith("https:") || isLoopback(address),
    "plain HTTP is allowed only on loopback",
  );

/** Throws with the name, and never the value, of each wrong setting. */
export function readSettings<Schema extends z.ZodObject>(
  schema: Schema,
  env: Env,
): z.output<Schema> {
  const parsed = schema.safeParse({ ...env });
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return env[name]
      ? `The setting ${name} is wrong: ${message}.`
      : `The setting ${name} is missing.`;
  });
  throw new Error(faults.join(" "));
}
