import { DOOR, LATER, NEW_ID, routeThrough } from "../Scene";
import { ADMINS, AUTHOR, AUTHOR_AND_ADMINS, IN_SIGHT, MEMBERS } from "./People";

const NEARBY = { lat: DOOR.lat + 0.001, lng: DOOR.lng };

const by = (may, input, rest = {}) => ({ may, input, ...rest });
/** A queued change may find its row deleted, which is not worth a refusal. */
const IF_THERE = { unknownId: "does nothing" };
/** These make an unknown pin, leave it out, or name it only for the Sync screen. */
const GOES_ON = { unknownId: "goes on" };
/** These pass over a pin that is hidden from their author, too. */
const QUIET = { ...IF_THERE, ignoresHidden: true };
const ofBarePin =
  (more) =>
  ({ barePinId: pinId }) => ({ pinId, ...more });
const ofRoute = ({ routeId }) => ({ routeId });
const ofStops = ({ routeId, otherPinId }) => ({
  routeId,
  pinIds: [otherPinId],
});
// A visit's follow-up and deal have its id.
const ofFollowUp = ({ pinId, visitId }) => ({ pinId, followUpId: visitId });
const ofDeal = ({ pinId, visitId }) => ({ pinId, dealId: visitId });
const scheduled = (assignee) => ({
  dueAt: LATER,
  note: "",
  assigneeId: assignee.id,
});

/** Who may make each change to the scene. See `CALLS` for the other fields. */
export const CHANGES = {
  dropPin: by(MEMBERS, () => ({ ...DOOR, pinId: NEW_ID }), {
    taken: ({ pinId }) => ({ pinId }),
  }),
  undoDrop: by(AUTHOR, ofBarePin(), QUIET),
  deletePin: by(AUTHOR_AND_ADMINS, ofBarePin(), IF_THERE),
  movePin: by(AUTHOR_AND_ADMINS, ofBarePin(NEARBY)),
  setAddress: by(IN_SIGHT, ofBarePin({ address: "2 Sample St" })),
  fillAddress: by(IN_SIGHT, ofBarePin({ address: "2 Sample St" }), QUIET),
  markDoNotKnock: by(IN_SIGHT, ofBarePin({ door: DOOR }), GOES_ON),
  clearDoNotKnock: by(
    ADMINS,
    ({ markedPinId: pinId }) => ({ pinId }),
    IF_THERE,
  ),

  logOutcome: by(
    IN_SIGHT,
    ({ pinId }) => ({
      pinId,
      visitId: NEW_ID,
      outcome: "appointment",
      note: "",
    }),
    {
      taken: ({ visitId }) => ({ visitId }),
    },
  ),
  undoOutcome: by(
    AUTHOR,
    ({ pinId, visitId }) => ({ pinId, visitId }),
    IF_THERE,
  ),

  addFollowUp: by(
    IN_SIGHT,
    ({ pinId }, me) => ({ pinId, followUpId: NEW_ID, ...scheduled(me) }),
    {
      taken: ofFollowUp,
    },
  ),
  rescheduleFollowUp: by(AUTHOR_AND_ADMINS, (scene, me) => ({
    ...ofFollowUp(scene),
    ...scheduled(me),
  })),
  completeFollowUp: by(AUTHOR_AND_ADMINS, ofFollowUp),
  reopenFollowUp: by(AUTHOR_AND_ADMINS, ofFollowUp),

  createRoute: by(IN_SIGHT, (scene, me) => routeThrough(scene, me, NEW_ID), {
    taken: ofRoute,
    ...QUIET,
    ...GOES_ON,
  }),
  startRoute: by(AUTHOR_AND_ADMINS, ofRoute, IF_THERE),
  reorderRoute: by(AUTHOR_AND_ADMINS, ofStops, GOES_ON),
  skipStops: by(AUTHOR_AND_ADMINS, ofStops, GOES_ON),
  reopenStops: by(AUTHOR_AND_ADMINS, ofStops, GOES_ON),
  reassignRoute: by(
    AUTHOR_AND_ADMINS,
    ({ routeId }, me) => ({ routeId, assigneeId: me.id }),
    IF_THERE,
  ),
  deleteRoute: by(AUTHOR_AND_ADMINS, ofRoute, IF_THERE),

  moveDeal: by(AUTHOR_AND_ADMINS, (scene) => ({
    ...ofDeal(scene),
    stage: "won",
  })),
  editDeal: by(AUTHOR_AND_ADMINS, (scene) => ({
    ...ofDeal(scene),
    noteId: NEW_ID,
    details: { insurer: "Sample Mutual" },
  })),
  reassignDeal: by(ADMINS, (scene, me) => ({
    ...ofDeal(scene),
    assigneeId: me.id,
  })),
  addDealNote: by(
    IN_SIGHT,
    (scene) => ({ ...ofDeal(scene), noteId: NEW_ID, text: "Has a dog" }),
    {
      taken: ({ noteId }) => ({ noteId }),
    },
  ),

  labelPhoto: by(
    AUTHOR,
    ({ pinId, photoId }) => ({ pinId, photoId, tag: "gutter", caption: "" }),
    GOES_ON,
  ),
  removePhoto: by(
    AUTHOR_AND_ADMINS,
    ({ pinId, photoId }) => ({ pinId, photoId }),
    GOES_ON,
  ),
  saveCase: by(ADMINS, ({ pinId }) => ({
    pinId,
    caseId: NEW_ID,
    title: "Claim",
    signals: [],
    photoIds: [],
  })),
  deleteCase: by(ADMINS, ({ pinId, caseId }) => ({ pinId, caseId }), GOES_ON),

  saveWatchArea: by(ADMINS, () => ({
    id: NEW_ID,
    name: "Enid",
    ...NEARBY,
    miles: 10,
  })),
  removeWatchArea: by(ADMINS, ({ watchAreaId: id }) => ({ id }), IF_THERE),
};
