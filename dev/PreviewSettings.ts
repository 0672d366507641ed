export type PreviewSettings = {
  projectId: string;
  /** Where the emulators are. */
  host: string;
  ports: { auth: number; firestore: number; functions: number };
  /** What `--today` adds to the clock. */
  clockOffsetMs: number;
  basemapAddress: string;
  /** The address template of map imagery, from `--tiles`. */
  tiles: string | null;
  /** The phone's text size that a journey plays. */
  fontScale?: number;
};

// `npm run dev` hands them to Metro. The journeys share one exported build, and
// so hand them to each page.
export const previewSettings: PreviewSettings =
  (globalThis as { previewSettings?: PreviewSettings }).previewSettings ??
  JSON.parse(process.env.EXPO_PUBLIC_PREVIEW ?? "{}");

export function previewNow(): Date {
  return new Date(Date.now() + previewSettings.clockOffsetMs);
}
