export const company = {
  settings: {
    company: "Company",
    name: "Company name",
    rename: "Rename workspace",
    data: "Your data",
    backupsHint: "Back up, download and restore",
    exportsHint: "Spreadsheets, contacts, maps and calendars",
    activityHint: "Who invited, removed, exported or restored",
    deletedHint: "Erase a homeowner who is left only in backups",
    ownership: "Ownership and leaving",
    ownerOnly:
      "Only the owner, %{name}, can rename, restore, transfer or delete this workspace.",
  },
  paused: {
    restore: "Restoring a backup",
    recount: "Counting the reports again",
    hint: "Phones keep working, and send their changes when this is done. You can leave this screen.",
    stalled:
      "The server has run into trouble, and tries again every minute for up to an hour. Phones keep working meanwhile, and send their changes afterward.",
    restored: "Backup restored",
    recounted: "Time zone changed",
  },
  timeZone: {
    title: "Time zone",
    hint: "Reports and exports count days and hours on this clock.",
    inUse: "In use",
    confirmTitle: "Count on %{zone} time?",
    confirm:
      "Every report is counted again on the new clock. Phones keep working meanwhile, and send their changes afterward.",
    action: "Count again",
    names: {
      New_York: "Eastern",
      Chicago: "Central",
      Denver: "Mountain",
      Phoenix: "Arizona",
      Los_Angeles: "Pacific",
      Anchorage: "Alaska",
      Honolulu: "Hawaii",
      Puerto_Rico: "Puerto Rico",
    },
  },
  backups: {
    title: "Backups",
    hint: "A backup holds the whole workspace as of one moment. The last %{kept} are kept, with their photos.",
    none: "No backups yet",
    backUpNow: "Back up now",
    backingUp: "Backing up",
    made: "Backup made",
    safety: "Before a restore",
    download: "Download",
    restore: "Restore…",
  },
  restore: {
    title: "Restore",
    goBack: "Go back to %{time}",
    changes: "What will change",
    counting: "Comparing with today",
    nothing: "Nothing has changed since this backup.",
    counts: "%{now} now, %{after} after",
    undone: {
      one: "Undoes 1 added or changed since",
      other: "Undoes %{shown} added or changed since",
    },
    stays: "What stays",
    promises: {
      safety: "A safety backup is made first, so you can come back to today.",
      people:
        "Members, invites, erasures and do-not-knock marks stay as they are.",
      phones: "Work that is still waiting on a phone lands afterward.",
    },
    action: "Restore this backup",
    confirmTitle: "Restore this backup?",
    confirm:
      "The whole team's work since %{time} is undone, and kept in the safety backup.",
  },
  tables: {
    addressCells: "Address book areas",
    dealNotes: "Deal notes",
    deals: "Deals",
    evidenceCases: "Evidence cases",
    followUps: "Follow-ups",
    photos: "Photos",
    pins: "Pins",
    routes: "Routes",
    territories: "Territories",
    visits: "Visits",
    watchAreas: "Watch areas",
  },
  transfer: {
    title: "Transfer ownership",
    hint: "Choose the admin who will own this workspace. You become an admin.",
    none: "No admin yet",
    noneHint:
      "Only an admin can become the owner. Make someone an admin on the Team screen first.",
    openTeam: "Open Team",
    confirmTitle: "Make %{name} the owner?",
    confirm:
      "Only they will be able to restore, transfer or delete this workspace. You can't undo this yourself.",
    action: "Transfer",
    done: "%{name} is now the owner",
  },
  delete: {
    title: "Delete workspace",
    warning: "This shuts the whole team out of %{name} at once.",
    takeBack:
      "You can take it back for %{days} days, from your list of workspaces.",
    purge:
      "After that, every pin, visit, deal, photo and backup is gone for good.",
    exportFirst: "Export your data first",
    typeName: "Type the workspace's name",
    done: "Workspace deleted",
  },
  takeBack: {
    detail: "Deleted. You can take it back until %{date}.",
    action: "Take back",
    confirmTitle: "Take back %{name}?",
    confirm: "The team gets back in, with everything as it was.",
  },
  deleteAccount: {
    title: "Delete my data",
    warning: "This can't be undone.",
    goes: "Your account, profile and inbox are deleted, and you leave every team.",
    stays:
      "Your pins, visits, deals and photos stay with the company, without your name.",
    unsent: "Changes that this phone has not sent yet are lost.",
    ownsTitle: "You still own a workspace",
    owns: "You own %{names}. Transfer or delete each workspace that you own first.",
    typeEmail: "Type your e-mail address",
    done: "Your data has been deleted",
  },
  erase: {
    action: "Erase homeowner's details",
    confirmTitle: "Erase this homeowner?",
    confirm:
      "Their name, phone, e-mail, claim details, notes, photos and evidence cases are erased for good, from backups too. The address, the outcomes, a deal's stage and value, and a do-not-knock mark stay.",
    confirmAction: "Erase",
    done: "The homeowner's details are erased",
  },
  deleted: {
    title: "Deleted pins",
    hint: "A deleted pin stays in older backups. Find it here to erase its homeowner's details and photos from them.",
    field: "Address, name, phone or e-mail",
    search: "Search the backups",
    searching: "Searching the backups",
    none: "No deleted pin that matches is left to erase. If the pin is still on the map, open it and erase the homeowner there.",
    erased: "Erased",
  },
  activity: {
    title: "Activity log",
    none: "Nothing logged yet",
    noneHint: "Invites, removals, exports, restores and transfers show here.",
    someone: "someone",
    deeds: {
      joined: "%{actor} joined",
      left: "%{actor} left",
      backed_up: "%{actor} started a backup",
      deleted: "%{actor} deleted the workspace",
      taken_back: "%{actor} took the workspace back",
      account_deleted: "A member deleted their own data",
      invited: "%{actor} invited %{what}",
      invite_revoked: "%{actor} revoked the invite to %{what}",
      removed: "%{actor} removed %{person}",
      transferred: "%{actor} transferred ownership to %{person}",
      role_changed: "%{actor} changed %{person}'s role to %{what}",
      exported: "%{actor} exported: %{what}",
      backup_downloaded: "%{actor} downloaded the backup of %{what}",
      restored: "%{actor} restored the backup of %{what}",
      restore_unfinished:
        "%{actor}'s restore of the backup of %{what} stopped partway",
      renamed: "%{actor} renamed the workspace to %{what}",
      time_zone_changed: "%{actor} changed the time zone to %{what}",
      homeowner_erased: "%{actor} erased a homeowner's details",
    },
  },
  privacy: {
    title: "Privacy",
    you: {
      title: "About you",
      text: "Hailstep keeps your e-mail address, your name, your choices and your inbox until you delete your data. Your teams see your name and your work, and their admins see your address.",
    },
    location: {
      title: "Your location",
      text: "It is used only while the app is open, and your movements are never tracked. A position is stored only when you knock where you stand, start a route from there, or take a photo.",
    },
    homeowners: {
      title: "About homeowners",
      text: "Addresses, names, phone numbers, notes and photos belong to the workspace, and only its members can see them. An admin can erase a homeowner's details and photos on request, from that door's pin.",
    },
    storage: {
      title: "Where it is kept",
      text: "On Hailstep's server, and on this phone so that you can work without signal. It is encrypted on the way. There are no ads or trackers. A deleted workspace is gone for good after %{days} days, with its photos and backups.",
    },
    maps: {
      title: "Maps",
      text: "Google draws the map, and so learns which places you look at. Your phone's own service may be asked for the address of a pin.",
    },
    googlePrivacy: "Google's privacy policy",
    googleTerms: "Google Maps terms",
  },
  codes: {
    backup_damaged:
      "This backup's file is damaged or cut off, so it can't be used.",
    backup_missing: "This backup's file is no longer in storage.",
    backup_newer:
      "This backup was made by a newer version of Hailstep. Update the server first.",
    backup_foreign: "This backup belongs to another workspace.",
    backup_being_erased:
      "Erased details are being taken out of this backup. Try again in a minute.",
    restore_unfinished:
      "Old and new data are mixed, and reports may be wrong. The owner should soon restore that backup again, or the one made just before the restore.",
    storage_down:
      "The backups' storage can't be reached, so nothing was changed. Try again later.",
    search_too_wide: "Too many doors match. Type more of the address or name.",
    workspace_busy:
      "A backup or an import is still running. Try again when it is done.",
    heir_not_admin: "Only an active admin can become the owner.",
    typed_wrong: "That doesn't match",
    take_back_over: "It is too late to take this workspace back.",
    owns_workspace: "Transfer or delete the workspaces that you own first.",
  },
};
