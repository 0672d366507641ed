import type { ExportKind } from "@hailstep/domain";
import { useMember, useServices } from "..";
import { fileNamePart } from "../../lib/sharing/Services";
import { useToday } from "./useToday";

const FILE_TYPES: Partial<Record<ExportKind, [string, string]>> = {
  territories: ["geojson", "application/geo+json"],
  appointments: ["ics", "text/calendar"],
};

type ShareExport = (what: ExportKind, text: string) => Promise<void>;

export function useShareExport(): ShareExport {
  const { share } = useServices();
  const company = fileNamePart(useMember().workspaceName);
  const today = useToday();
  return (what, text) => {
    const [ending, mimeType] = FILE_TYPES[what] ?? ["csv", "text/csv"];
    const name = `${company}-${what}-${today}.${ending}`;
    return share({ name, mimeType, text });
  };
}
