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

type SuggestionFormProps = {
  pinId: string;
  address: string;
  /** It is only shown. What the pin stores is what the person types. */
  isPrivate: boolean;
};

function SuggestionForm(props: SuggestionFormProps): ReactNode {
  const { pinId, address, isPrivate } = props;
  const words = `addresses.${isPrivate ? "guess" : "suggestion"}` as const;
  const save = useSave();
  const start = { address: isPrivate ? "" : address };
  const form = useZodForm(formSchema, start, (typed) =>
    save("setAddress", { pinId, ...typed }),
  );
  return (
    <Panel>
      <TextField
        control={form.control}
        name="address"
        keypad="name"
        label={t(`${words}.label`)}
        hint={t(`${words}.hint`, { address })}
      />
      <Callout tone="bad" text={form.failure} />
      <Button
        kind="secondary"
        icon="check"
        label={t(`${words}.accept`)}
        busy={form.isSaving}
        onPress={form.submit}
      />
    </Panel>
  );
}

type AddressSuggestionProps = { pin: Pin };

/** For a pin that lacks an address, a guess to accept or correct. */
export function AddressSuggestion({ pin }: AddressSuggestionProps): ReactNode {
  const { suggestAddress, maySuggestionsBeShared } = useServices();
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
  return (
    <SuggestionForm
      key={address}
      pinId={pin.id}
      address={address}
      isPrivate={!house && !maySuggestionsBeShared}
    />
  );
}
