import { useState } from "react";
import type { ReactNode } from "react";
import { Choice, SearchBox } from "..";
import type { Option } from "..";
import { t } from "../../i18n";
import { FEW, matches } from "../../lib/Search";
import { SheetChip } from "./SheetChip";
import type { SheetChipProps } from "./SheetChip";

type OneOrAllChipProps = Pick<SheetChipProps, "title" | "icon"> & {
  allLabel: string;
  options: readonly Option<string>[];
  value: string | null;
  onChange(value: string | null): void;
};

export function OneOrAllChip(props: OneOrAllChipProps): ReactNode {
  const { title, icon, allLabel, options, value, onChange } = props;
  const [typed, setTyped] = useState("");
  const chosen = options.find((option) => option.value === value);
  const found = options.filter(({ label }) => matches(typed, label));
  return (
    <SheetChip title={title} icon={icon} label={chosen?.label ?? allLabel}>
      {(close) => (
        <>
          {options.length > FEW && (
            <SearchBox
              label={t("reports.filters.searchAll", { total: options.length })}
              value={typed}
              onChange={setTyped}
            />
          )}
          <Choice<string | null>
            label={t("reports.filters.show")}
            options={[{ value: null, label: allLabel }, ...found.slice(0, FEW)]}
            value={value}
            onChange={(next) => {
              onChange(next);
              close();
            }}
          />
        </>
      )}
    </SheetChip>
  );
}
