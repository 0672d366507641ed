import fullAppointment from "../../../assets/marks/full/appointment.png";
import fullCustomer from "../../../assets/marks/full/customer.png";
import fullDoNotKnock from "../../../assets/marks/full/do_not_knock.png";
import fullInterested from "../../../assets/marks/full/interested.png";
import fullNew from "../../../assets/marks/full/new.png";
import fullNoAnswer from "../../../assets/marks/full/no_answer.png";
import fullNotInterested from "../../../assets/marks/full/not_interested.png";
import smallAppointment from "../../../assets/marks/small/appointment.png";
import smallCustomer from "../../../assets/marks/small/customer.png";
import smallDoNotKnock from "../../../assets/marks/small/do_not_knock.png";
import smallInterested from "../../../assets/marks/small/interested.png";
import smallNew from "../../../assets/marks/small/new.png";
import smallNoAnswer from "../../../assets/marks/small/no_answer.png";
import smallNotInterested from "../../../assets/marks/small/not_interested.png";
import type { MarkerLook, PinMark } from "../../lib/map/Surface";

/** `npm run draw:marks` makes these from the paths in `Marks.ts`. */
const IMAGES: Record<PinMark, { full: number; small: number }> = {
  appointment: { full: fullAppointment, small: smallAppointment },
  customer: { full: fullCustomer, small: smallCustomer },
  do_not_knock: { full: fullDoNotKnock, small: smallDoNotKnock },
  interested: { full: fullInterested, small: smallInterested },
  new: { full: fullNew, small: smallNew },
  no_answer: { full: fullNoAnswer, small: smallNoAnswer },
  not_interested: { full: fullNotInterested, small: smallNotInterested },
};

export function imageOf(look: MarkerLook): number | null {
  if (look.kind !== "pin" || look.hasFollowUp || look.isSelected) return null;
  return IMAGES[look.mark][look.isSmall ? "small" : "full"];
}
