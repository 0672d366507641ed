import {
  addressSchema,
  joinAddress,
  roofBounds,
  splitAddress,
  wantsAddress,
} from "@hailstep/domain";
import type { Pin } from "@hailstep/domain";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { z } from "zod";
import { Button, Callout, Panel, TextField } from "..";
import { useMember, useSave, useServices, useZodForm } from "../../hooks";
import { useHousesIn } from "../../hooks/addresses";
import { t } from "../../i18n";
import { houseOfDoor } from "../../lib/addresses/Lookup";

const formSchema = z.object({ address: addressSchema });

type SuggestionFormProps = { pinId: string; address: string };

function SuggestionForm({ pinId, address }: SuggestionFormProps): ReactNode {
  const save = useSave();
  const form = useZodForm(formSchema, { address }, (typed) =>
    save("setAddress", { pinId, ...typed }),
  );
  return (
    <Panel>
      <TextField
        control={form.control}
        name="address"
        keypad="name"
        label={t("addresses.suggestion.label")}
        hint={t("addresses.suggestion.hint")}
      />
      <Callout tone="bad" text={form.failure} />
      <Button
        kind="secondary"
        icon="check"
        label={t("addresses.suggestion.accept")}
        busy={form.isSaving}
        onPress={form.submit}
      />
    </Panel>
  );
}

type AddressSuggestionProps = { pin: Pin };

/** For a pin that lacks an address, a guess to accept or correct. */
export function AddressSuggestion({ pin }: AddressSuggestionProps): ReactNode {
  const { suggestAddress } = useServices();
  const isWanted = wantsAddress(useMember(), pin);
  const house = houseOfDoor(
    useHousesIn(isWanted ? roofBounds(pin) : null),
    pin,
  );
  const { data: guess } = useQuery({
    queryKey: ["suggestAddress", pin.lat, pin.lng],
    queryFn: () => suggestAddress(pin),
    enabled: isWanted && !house,
    // A phone's geocoder refuses an app that asks too often.
    retry: false,
    staleTime: Infinity,
  });
  const found = house?.address ?? guess;
  if (!isWanted || !found) return null;

  // The number that the rep read off the door is surer than the geocoder's.
  const address = pin.address
    ? joinAddress({ ...splitAddress(found), number: pin.address })
    : found;
  return <SuggestionForm key={address} pinId={pin.id} address={address} />;
}
