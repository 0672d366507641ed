import { xor } from "es-toolkit";
import { useState } from "react";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import type { Candidate, CaseForm } from "../../hooks/evidence";
import { t } from "../../i18n";
import { standingOf } from "../../lib/evidence/Entry";
import { signalTitle, signalWhen } from "../../lib/weather";
import { Callout, OnceFetched } from "../feedback";
import { Button } from "../forms";
import { Panel, Row, Section, Stack, Text, Touchable } from "../layout";
import { Icon } from "../media";

type SignalChoiceProps = {
  candidate: Candidate;
  isChosen: boolean;
  onToggle(): void;
  onRenew(): void;
};

function SignalChoice(props: SignalChoiceProps): ReactNode {
  const { candidate, isChosen, onToggle, onRenew } = props;
  return (
    <Panel>
      <Touchable role="checkbox" aria-checked={isChosen} onPress={onToggle}>
        <Row gap="m">
          <Icon
            name={isChosen ? "checkbox-marked" : "checkbox-blank-outline"}
            colour="chalk"
          />
          <Stack fill style={{ gap: 2 }}>
            <Text variant="strong">{signalTitle(candidate.signal)}</Text>
            <Text variant="caption">{signalWhen(candidate.signal)}</Text>
            <Text variant="caption" colour="muted">
              {standingOf(candidate)}
            </Text>
          </Stack>
        </Row>
      </Touchable>
      <Callout tone="caution" text={candidate.change}>
        <Button
          kind="secondary"
          label={t("evidence.case.renew")}
          onPress={onRenew}
        />
      </Callout>
    </Panel>
  );
}

type CaseSignalsProps = { form: CaseForm };

export function CaseSignals({ form }: CaseSignalsProps): ReactNode {
  const { candidates, isLoading } = form.signals;
  const { field } = useController({ control: form.control, name: "signalIds" });
  const [showsAll, setShowsAll] = useState(false);
  const shown = candidates.filter(({ isLeading }) => showsAll || isLeading);
  const count = field.value.length;
  return (
    <Section
      title={t("evidence.case.signals")}
      aside={<Text colour="muted">{t("evidence.case.chosen", { count })}</Text>}
    >
      {shown.map((candidate) => {
        const { id } = candidate.signal;
        return (
          <SignalChoice
            key={id}
            candidate={candidate}
            isChosen={field.value.includes(id)}
            onToggle={() => field.onChange(xor(field.value, [id]))}
            onRenew={() => form.renew(id)}
          />
        );
      })}
      {shown.length < candidates.length && (
        <Button
          kind="plain"
          label={t("evidence.case.showAll", { count: candidates.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      {shown.length === 0 && (
        <OnceFetched table="stormSignals" isLoading={isLoading}>
          <Text colour="muted">{t("evidence.case.noSignals")}</Text>
        </OnceFetched>
      )}
    </Section>
  );
}
