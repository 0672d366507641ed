import { DOOR, LATER, NEW_ID, routeThrough } from "../Scene";
import { ADMINS, AUTHOR, AUTHOR_AND_ADMINS, IN_SIGHT, MEMBERS } from "./People";

const NEARBY = { lat: DOOR.lat + 0.001, lng: DOOR.lng };

const by = (may, input, taken) => ({ may, input, taken });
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

/** Who may make each change to the scene. The rest is as in `CALLS`. */
export const CHANGES = {
  dropPin: by(
    MEMBERS,
    () => ({ ...DOOR, pinId: NEW_ID }),
    ({ pinId }) => ({ pinId }),
  ),
  undoDrop: by(AUTHOR, ofBarePin()),
  deletePin: by(AUTHOR_AND_ADMINS, ofBarePin()),
  movePin: by(AUTHOR_AND_ADMINS, ofBarePin(NEARBY)),
  setAddress: by(IN_SIGHT, ofBarePin({ address: "2 Sample St" })),
  fillAddress: by(IN_SIGHT, ofBarePin({ address: "2 Sample St" })),
  markDoNotKnock: by(IN_SIGHT, ofBarePin()),
  clearDoNotKnock: by(ADMINS, ({ markedPinId: pinId }) => ({ pinId })),

  logOutcome: by(
    IN_SIGHT,
    ({ pinId }) => ({
      pinId,
      visitId: NEW_ID,
      outcome: "appointment",
      note: "",
    }),
    ({ visitId }) => ({ visitId }),
  ),
  undoOutcome: by(AUTHOR, ({ pinId, visitId }) => ({ pinId, visitId })),

  addFollowUp: by(
    IN_SIGHT,
    ({ pinId }, me) => ({ pinId, followUpId: NEW_ID, ...scheduled(me) }),
    ofFollowUp,
  ),
  rescheduleFollowUp: by(AUTHOR_AND_ADMINS, (scene, me) => ({
    ...ofFollowUp(scene),
    ...scheduled(me),
  })),
  completeFollowUp: by(AUTHOR_AND_ADMINS, ofFollowUp),
  reopenFollowUp: by(AUTHOR_AND_ADMINS, ofFollowUp),

  createRoute: by(
    IN_SIGHT,
    (scene, me) => routeThrough(scene, me, NEW_ID),
    ofRoute,
  ),
  startRoute: by(AUTHOR_AND_ADMINS, ofRoute),
  reorderRoute: by(AUTHOR_AND_ADMINS, ofStops),
  skipStops: by(AUTHOR_AND_ADMINS, ofStops),
  reopenStops: by(AUTHOR_AND_ADMINS, ofStops),
  reassignRoute: by(AUTHOR_AND_ADMINS, ({ routeId }, me) => ({
    routeId,
    assigneeId: me.id,
  })),
  deleteRoute: by(AUTHOR_AND_ADMINS, ofRoute),

  moveDeal: by(AUTHOR_AND_ADMINS, (scene) => ({
    ...ofDeal(scene),
    stage: "won",
  })),
  editDeal: by(
    AUTHOR_AND_ADMINS,
    (scene) => ({
      ...ofDeal(scene),
      noteId: NEW_ID,
      details: { insurer: "Sample Mutual" },
    }),
    ({ noteId }) => ({ noteId }),
  ),
  reassignDeal: by(ADMINS, (scene, me) => ({
    ...ofDeal(scene),
    assigneeId: me.id,
  })),
  addDealNote: by(
    IN_SIGHT,
    (scene) => ({ ...ofDeal(scene), noteId: NEW_ID, text: "Has a dog" }),
    ({ noteId }) => ({ noteId }),
  ),

  labelPhoto: by(AUTHOR, ({ pinId, photoId }) => ({
    pinId,
    photoId,
    tag: "gutter",
    caption: "",
  })),
  removePhoto: by(AUTHOR_AND_ADMINS, ({ pinId, photoId }) => ({
    pinId,
    photoId,
  })),
  saveCase: by(
    ADMINS,
    ({ pinId, photoId }) => ({
      pinId,
      caseId: NEW_ID,
      title: "Claim",
      signals: [],
      photoIds: [photoId],
    }),
    ({ caseId, otherPinId }) => ({ caseId, pinId: otherPinId, photoIds: [] }),
  ),
  deleteCase: by(ADMINS, ({ pinId, caseId }) => ({ pinId, caseId })),

  saveWatchArea: by(ADMINS, () => ({
    id: NEW_ID,
    name: "Enid",
    ...NEARBY,
    miles: 10,
  })),
  removeWatchArea: by(ADMINS, ({ watchAreaId: id }) => ({ id })),
};
