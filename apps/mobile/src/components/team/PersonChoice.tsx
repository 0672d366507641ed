import type { ReactNode } from "react";
import { Choice, FirstFew, MultiChoice } from "..";
import type { Option } from "..";
import { usePeople } from "../../hooks/team/usePeople";
import { t } from "../../i18n";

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

function Offer({ except, chosen, children }: OfferProps): ReactNode {
  const people = usePeople().filter(({ id }) => id !== except);
  return (
    <FirstFew
      searchesBelow
      items={people}
      nameOf={({ name }) => name}
      isChosen={({ id }) => chosen.includes(id)}
    >
      {(offered) =>
        children(
          offered.map(({ id, name, isMe }) => ({
            value: id,
            label: isMe ? t("common.me") : name,
          })),
        )
      }
    </FirstFew>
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
