import { RANKINGS, leaderboard } from "@hailstep/domain";
import type { Ranking, Report } from "@hailstep/domain";
import { useState } from "react";
import type { ReactNode } from "react";
import { Choice } from "..";
import { useTeam } from "../../hooks";
import { t } from "../../i18n";
import { formatCount, formatDollars } from "../../lib/Format";
import { summaryOf } from "../../lib/reports/Wording";
import { ListChart } from "./Chart";
import { Meter } from "./Meter";

type LeaderboardProps = { report: Report };

export function Leaderboard({ report }: LeaderboardProps): ReactNode {
  const { nameOf } = useTeam();
  const [ranking, setRanking] = useState<Ranking>("doors");
  const reps = leaderboard(report, ranking);
  const scoreOf = RANKINGS[ranking];
  const format = ranking === "won" ? formatDollars : formatCount;
  const options = (Object.keys(RANKINGS) as Ranking[]).map((value) => ({
    value,
    label: t(`reports.leaderboard.${value}`),
  }));
  return (
    <ListChart
      lines={reps}
      title={t("reports.leaderboard.title")}
      controls={
        <Choice
          label={t("reports.leaderboard.rankBy")}
          options={options}
          value={ranking}
          onChange={setRanking}
        />
      }
    >
      {(rep, place) => (
        <Meter
          key={rep.repId}
          label={`${place + 1}. ${nameOf(rep.repId)}`}
          value={format(scoreOf(rep))}
          share={scoreOf(rep) / scoreOf(reps[0] ?? rep)}
          details={[summaryOf(rep)]}
        />
      )}
    </ListChart>
  );
}
