export const photos = {
  title: "Photos",
  empty: {
    title: "No photos yet",
    message:
      "Photograph the roof, gutters and siding. Only your team can see them.",
  },
  noneTagged: "No photo has this tag. Those that you add now will get it.",
  take: "Take photo",
  choose: "Library",
  all: "All",
  seeAll: "See all (%{count})",
  added: { one: "1 photo added", other: "%{count} photos added" },
  partlyAdded: "%{added} of %{count} added. %{why}",
  cameraDenied: {
    title: "The camera is not available",
    message:
      "Allow it in your phone's settings, or choose photos from your library.",
    action: "Open library",
  },
  interrupted: {
    recovered: "Hailstep was closed while the camera was open",
    recoveredMessage: "Your photo was saved to its pin.",
    lost: "Your last photo was not saved",
    lostMessage:
      "Hailstep was closed before it got the photo. Please take it again.",
    action: "Go back there",
  },
  tag_roof: "Roof",
  tag_gutter: "Gutter",
  tag_siding: "Siding",
  tag_other: "Other",
  states: { queued: "Queued", uploaded: "Uploaded", failed: "Failed" },
  tile: "Photo: %{name}. %{state}",
  taken: "Taken %{time}",
  undated: "Added %{time}, date taken unknown",
  noSignal: "No signal. Photos that you have opened before still show.",
  waiting: { one: "1 photo queued", other: "%{count} photos queued" },
  failed: {
    one: "1 photo failed to upload.",
    other: "%{count} photos failed to upload.",
  },
  viewer: {
    title: "Photo",
    previous: "Previous photo",
    next: "Next photo",
    gone: "This photo is not here",
  },
  label: { title: "Tag and caption", tag: "Tag", caption: "Caption" },
  remove: {
    action: "Delete photo",
    title: "Delete this photo?",
    message: "It goes for the whole team, and from any evidence case.",
    unsent: "It has not been uploaded, so it will be gone for good.",
  },
  changes: { labelPhoto: "Photo labeled", removePhoto: "Photo deleted" },
  codes: {
    photo_too_large: "A photo can be up to 20 MB.",
    photo_unreadable: "That file is not a picture that Hailstep can read.",
    photo_gone: "The photo's file is no longer on this phone.",
    photo_not_stored: "The phone has no room for it. Free some space.",
    pin_full: "A pin holds up to 200 photos.",
  },
};
