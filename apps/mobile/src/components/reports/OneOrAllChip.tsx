import type { ReactNode } from "react";
import { Choice, FirstFew } from "..";
import type { Option } from "..";
import { t } from "../../i18n";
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
  const chosen = options.find((option) => option.value === value);
  return (
    <SheetChip title={title} icon={icon} label={chosen?.label ?? allLabel}>
      {(close) => (
        <FirstFew
          items={options}
          nameOf={({ label }) => label}
          isChosen={(option) => option === chosen}
        >
          {(offered) => (
            <Choice<string | null>
              label={t("reports.filters.show")}
              options={[{ value: null, label: allLabel }, ...offered]}
              value={value}
              onChange={(next) => {
                onChange(next);
                close();
              }}
            />
          )}
        </FirstFew>
      )}
    </SheetChip>
  );
}
