import { useState } from "react";
import type { ReactNode } from "react";
import { Choice, MultiChoice, SearchBox, Stack } from "..";
import type { Option } from "..";
import { usePeople } from "../../hooks/team/usePeople";
import { t } from "../../i18n";
import { FEW, matches } from "../../lib/Search";

type PeopleProps = {
  label: string;
  hint?: string;
  error?: string;
  /** Someone who is not on offer. */
  except?: string;
};

type OfferProps = Pick<PeopleProps, "except"> & {
  chosen: readonly (string | null | undefined)[];
  children(options: Option<string>[]): ReactNode;
};

/** Of a large team, those chosen and the first few that a search finds. */
function Offer({ except, chosen, children }: OfferProps): ReactNode {
  const [typed, setTyped] = useState("");
  const people = usePeople().filter(({ id }) => id !== except);
  const found = people.filter(({ name }) => matches(typed, name)).slice(0, FEW);
  const options = people
    .filter((person) => found.includes(person) || chosen.includes(person.id))
    .map(({ id, name, isMe }) => ({
      value: id,
      label: isMe ? t("common.me") : name,
    }));
  return (
    <Stack>
      {children(options)}
      {people.length > FEW && (
        <SearchBox
          label={t("team.searchAll", { total: people.length })}
          value={typed}
          onChange={setTyped}
        />
      )}
    </Stack>
  );
}

type PersonChoiceProps = PeopleProps & {
  value: string | null | undefined;
  onChange(userId: string): void;
};

/** One active member. */
export function PersonChoice({
  except,
  value,
  ...props
}: PersonChoiceProps): ReactNode {
  return (
    <Offer except={except} chosen={[value]}>
      {(options) => (
        <Choice {...props} value={value ?? undefined} options={options} />
      )}
    </Offer>
  );
}

type PeopleChoiceProps = PeopleProps & {
  values: readonly string[];
  onChange(userIds: string[]): void;
};

/** Any number of active members. */
export function PeopleChoice({
  except,
  ...props
}: PeopleChoiceProps): ReactNode {
  const isAlone = usePeople().length === 1;
  return (
    <Offer except={except} chosen={props.values}>
      {(options) => (
        <MultiChoice
          {...props}
          hint={isAlone ? t("team.noneJoined") : props.hint}
          options={options}
        />
      )}
    </Offer>
  );
}
