import type { ReactNode } from "react";
import { OwnDay, TeamReport } from "../components/reports";
import { useMember } from "../hooks";

export function ReportsScreen(): ReactNode {
  return useMember().isAdmin ? <TeamReport /> : <OwnDay />;
}
