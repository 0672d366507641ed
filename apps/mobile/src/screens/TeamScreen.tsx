import { groupBy } from "es-toolkit";
import { useCallback, useEffect, useMemo, useState } from "react";
import type { ReactNode } from "react";
import {
  Button,
  Callout,
  JobProgress,
  List,
  OnceFetched,
  Screen,
  SearchBox,
  Section,
  SetbackNotice,
  Spinner,
  Stack,
  Text,
} from "../components";
import { EmailsContext, MemberRow } from "../components/team/MemberRow";
import { MemberSheet } from "../components/team/MemberSheet";
import type { Colleague } from "../components/team/MemberSheet";
import { OpenInvites } from "../components/team/OpenInvites";
import { Space } from "../constants";
import { useCallQuery, useJob, useMember, useRows } from "../hooks";
import { usePeople } from "../hooks/team/usePeople";
import { t } from "../i18n";
import { setbackOf } from "../lib/Failure";
import { FEW, matches } from "../lib/Search";
import type { ScreenProps } from "../navigation/Routes";

export function TeamScreen({ navigation }: ScreenProps<"Team">): ReactNode {
  const { workspaceId } = useMember();
  const query = useCallQuery("listTeam", { workspaceId });
  const { data, refetch } = query;
  const [typed, setTyped] = useState("");
  const [opened, setOpened] = useState<Colleague | null>(null);
  const [jobId, setJobId] = useState<string>();
  const job = useJob(jobId);

  const { rows: territories } = useRows("territories");
  const members = usePeople();
  const people = useMemo(() => {
    const assigned = groupBy(
      territories.flatMap(({ name, repIds }) =>
        repIds.map((repId) => ({ name, repId })),
      ),
      ({ repId }) => repId,
    );
    return members.map((person) => ({
      ...person,
      territories: assigned[person.id]?.map(({ name }) => name) ?? [],
    }));
  }, [members, territories]);
  const emails = data?.emails ?? {};
  const renderItem = useCallback(
    ({ item }: { item: Colleague }) => (
      <MemberRow person={item} onPress={() => setOpened(item)} />
    ),
    [],
  );
  const invites = data?.invites ?? [];
  // Someone who joins has used an invite up, and brings an address to show.
  useEffect(
    () => void refetch({ cancelRefetch: false }),
    [people.length, refetch],
  );

  const header = (
    <Stack gap="m" style={{ padding: Space.l, paddingBottom: Space.m }}>
      <SetbackNotice
        setback={setbackOf(query)}
        text={t("team.notLoaded")}
        offline={t("team.offline")}
      />
      {data && people.length + invites.length === 1 && (
        <Callout text={t("team.alone")} />
      )}
      <JobProgress
        label={t("team.remove.handingOver")}
        job={job}
        remedy={t("team.remove.notHandedOver")}
      />
      {(typed !== "" || people.length + invites.length > FEW) && (
        <SearchBox label={t("team.search")} value={typed} onChange={setTyped} />
      )}
      <OpenInvites
        invites={invites.filter(({ email }) => matches(typed, email))}
      />
      <Section
        title={t("team.members")}
        aside={
          query.isPending ? (
            <Spinner />
          ) : (
            people.length > 0 && <Text variant="strong">{people.length}</Text>
          )
        }
      />
    </Stack>
  );

  return (
    <Screen
      scrolls={false}
      footer={
        <Button
          icon="account-plus-outline"
          label={t("team.invite.title")}
          onPress={() => navigation.navigate("Invite")}
        />
      }
    >
      <EmailsContext value={query.isPending ? undefined : emails}>
        <List
          data={people.filter(({ id, name }) =>
            matches(typed, name, emails[id] ?? ""),
          )}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={header}
          ListEmptyComponent={
            <OnceFetched table="teammates" isLoading={people.length === 0}>
              <Text centred colour="muted">
                {t("team.nobodyFound")}
              </Text>
            </OnceFetched>
          }
          renderItem={renderItem}
        />
      </EmailsContext>
      {opened && (
        <MemberSheet
          person={opened}
          email={emails[opened.id]}
          onClose={() => setOpened(null)}
          onRemoved={(started) => {
            setJobId(started);
            setOpened(null);
          }}
        />
      )}
    </Screen>
  );
}
