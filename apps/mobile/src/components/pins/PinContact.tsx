import type { Pin } from "@hailstep/domain";
import { compact } from "es-toolkit";
import type { ReactNode } from "react";
import { t } from "../../i18n";
import { formatPhone } from "../../lib/Format";
import { callPhone, writeMail } from "../../lib/Links";
import { IconButton } from "../forms";
import { ListGroup, ListRow, Section, Text } from "../layout";

type PinContactProps = { pin: Pin };

/** Who lives here, as given at the door or in an imported list. */
export function PinContact({
  pin: { contact, lead },
}: PinContactProps): ReactNode {
  const [title, ...details] = compact([
    contact?.name,
    formatPhone(contact?.phone),
    lead?.email,
  ]);
  if (!title && !lead?.note) return null;
  return (
    <Section title={t("pins.contact")}>
      {title && (
        <ListGroup>
          <ListRow
            title={title}
            detail={details.join("\n")}
            actions={
              <>
                {lead?.email ? (
                  <IconButton
                    icon="email-outline"
                    label={t("pins.email")}
                    onPress={() => writeMail(lead.email)}
                  />
                ) : null}
                {contact?.phone ? (
                  <IconButton
                    icon="phone-outline"
                    label={t("common.call")}
                    onPress={() => callPhone(contact.phone)}
                  />
                ) : null}
              </>
            }
          />
        </ListGroup>
      )}
      {lead?.note ? (
        <Text>{t("pins.fromList", { note: lead.note })}</Text>
      ) : null}
    </Section>
  );
}
