import type { Deal, Door, Pin, Visit } from "@hailstep/domain";
import { timeCell, yesOrNo } from "./Csv";
import type { Columns } from "./Csv";

function doorColumns<Line>(
  doorOf: (line: Line) => Door | undefined,
): Columns<Line> {
  return {
    Address: (line) => doorOf(line)?.address,
    Latitude: (line) => doorOf(line)?.lat,
    Longitude: (line) => doorOf(line)?.lng,
  };
}

export const PIN_COLUMNS: Columns<Pin> = {
  "Pin Id": ({ id }) => id,
  ...doorColumns((pin: Pin) => pin),
  Status: ({ status }) => status,
  Name: ({ contact }) => contact?.name,
  Phone: ({ contact }) => contact?.phone,
  Email: ({ lead }) => lead?.email,
  Notes: ({ lead }) => lead?.note,
  "Do Not Knock": ({ doNotKnock }) => yesOrNo(doNotKnock),
  "Past Customer": ({ wasCustomer }) => yesOrNo(wasCustomer),
  Territory: ({ territoryId }, names) => names.territory(territoryId),
  "Created By": ({ createdBy }, names) => names.person(createdBy),
  Created: ({ createdAt }, names) => timeCell(createdAt, names),
};

type VisitLine = Visit & { door: Door | undefined };

export const VISIT_COLUMNS: Columns<VisitLine> = {
  "Visit Id": ({ id }) => id,
  Time: ({ at }, names) => timeCell(at, names),
  Rep: ({ repId }, names) => names.person(repId),
  Outcome: ({ outcome }) => outcome,
  ...doorColumns(({ door }: VisitLine) => door),
  Name: ({ contact }) => contact?.name,
  Phone: ({ contact }) => contact?.phone,
  Notes: ({ note }) => note,
  Territory: ({ site }, names) => names.territory(site.territoryIds[0]),
  "Pin Id": ({ pinId }) => pinId,
};

export const DEAL_COLUMNS: Columns<Deal> = {
  "Deal Id": ({ id }) => id,
  Stage: ({ stage }) => stage,
  Value: ({ value }) => value,
  Rep: ({ assigneeId }, names) => names.person(assigneeId),
  Name: ({ contactName }) => contactName,
  Phone: ({ contactPhone }) => contactPhone,
  Email: ({ contactEmail }) => contactEmail,
  ...doorColumns(({ door }: Deal) => door),
  Appointment: ({ appointmentAt }, names) => timeCell(appointmentAt, names),
  Insurer: ({ insurer }) => insurer,
  "Claim Number": ({ claimNumber }) => claimNumber,
  "Date Of Loss": ({ dateOfLoss }) => dateOfLoss,
  "Adjuster Meeting": ({ adjusterAt }, names) => timeCell(adjusterAt, names),
  "Roof Type": ({ roofType }) => roofType,
  "Roof Age": ({ roofAge }) => roofAge,
  "Reason Lost": ({ lostReason }) => lostReason,
  Created: ({ createdAt }, names) => timeCell(createdAt, names),
  Closed: ({ closedAt }, names) => timeCell(closedAt, names),
  Territory: ({ site }, names) => names.territory(site.territoryIds[0]),
  "Pin Id": ({ pinId }) => pinId,
};
