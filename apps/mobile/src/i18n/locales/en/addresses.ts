const pins = { one: "1 pin", other: "%{number} pins" };

export const addresses = {
  search: {
    label: "Address, name, phone or coordinates",
    start: "Find a door",
    startHint:
      "Try “123 n main”, a homeowner's name or phone, coordinates or a town. Doors are found without a signal too.",
    none: "Nothing found",
    noneHint:
      "Only towns, pins and imported houses are searched. Check the spelling, or type the house number and the street's whole name.",
    noneOffline:
      "Without a signal, only the pins and houses on this phone are searched.",
    phoneOnly: "Only the pins and houses on this phone were searched.",
    house: "No pin yet",
    coordinates: "Show on the map",
    pin: "Add a pin at %{place}",
  },
  suggestion: {
    label: "Suggested address",
    hint: "Check it against the house, and correct it if need be.",
    accept: "Use this address",
  },
  guess: {
    label: "Address on the house",
    hint: "This phone guesses %{address}, which only you can see. Your team sees what you type.",
    accept: "Save address",
  },
  pinAll: {
    title: "Pin every house",
    question: { one: "Pin 1 house?", other: "Pin %{number} houses?" },
    message:
      "Houses here: %{houses}\nPinned already: %{pinned}\n\nYou can take the new pins back under Import.",
    action: "Pin them",
    working: "Pinning houses",
    done: { one: "1 house pinned", other: "%{number} houses pinned" },
    allPinned: "Every house here has a pin already.",
    noHouses: "No houses have been imported here.",
  },
  imports: {
    title: "Import",
    pick: "Choose a file",
    past: "Your imports",
    none: "Every house on the map",
    noneHint:
      "Bring in your county's addresses, your leads and customers, a do-not-knock list, or boundaries.",
  },
  sources: {
    title: "Where address files are published",
    county: "Your county or city",
    countyHint:
      "Look for “address points” or “parcels” on its GIS or open data site.",
    openAddresses: "Files for many US counties, in one place.",
    national:
      "From the US Department of Transportation. Export a county, not the whole country.",
    formats:
      "Hailstep reads CSV and other delimited text, Excel (.xlsx), GeoJSON, KML, KMZ and shapefiles, zipped or gzipped too. Delimited text may have 2,000,000 rows, and other files 50 MB unpacked.",
  },
  kind: {
    addresses: "Addresses",
    leads: "Leads or customers",
    doNotKnock: "Do-not-knock list",
    boundaries: "Boundaries",
  },
  kindHint: {
    addresses: "They go in the address book, and show as dots at street zoom.",
    leads:
      "Each becomes a pin. What your reps have recorded is never overwritten.",
    doNotKnock: "Each door is marked, and leaves every route.",
    boundaries: "Each becomes a territory.",
  },
  amount: {
    addresses: { one: "1 address", other: "%{number} addresses" },
    leads: pins,
    doNotKnock: { one: "1 door", other: "%{number} doors" },
    boundaries: { one: "1 territory", other: "%{number} territories" },
    houses: pins,
  },
  preview: {
    title: "Check the file",
    reading: "Reading the file",
    map: "Where the file's rows lie",
    sheet: "Sheet or layer",
    kind: "What is in this file?",
    status: "Status for rows that give none",
    unplaced: "To place from the address book",
    outside: "Outside the area",
    skipped: {
      one: "Line %{line} will be skipped. %{cause}.",
      other:
        "%{number} rows will be skipped, the first on line %{line}. %{cause}.",
    },
    start: "Import %{amount}",
  },
  area: {
    title: "Cut to an area",
    whole: "Use the whole file",
    territory: "Use a territory",
    cut: "Cut to this",
  },
  columns: {
    title: "Columns",
    from: "From “%{names}”",
    none: "Not used",
    unnamed: "Column %{number}",
    choose: "Tap its columns, in the order in which they are read",
  },
  field: {
    address: "Address",
    unit: "Unit",
    city: "City",
    state: "State",
    zip: "ZIP",
    lat: "Latitude",
    lng: "Longitude",
    shape: "Coordinates in one column",
    name: "Name",
    phone: "Phone",
    email: "E-mail",
    status: "Status",
    note: "Note",
    doNotKnock: "Do not knock (yes or no)",
    areaName: "Territory name",
  },
  state: {
    sending: "Unfinished",
    working: "Importing",
    done: "Imported",
    stopped: "Stopped",
    takingBack: "Taking back",
    takenBack: "Taken back",
  },
  import: {
    title: "Import",
    sending: "Sending. Keep Hailstep open.",
    working: "Saving. You can close Hailstep.",
    takingBack: "Removing what it added",
    interrupted:
      "This import is unfinished. It can continue from where it stopped.",
    pickAgain: "Continue, and choose the same file again.",
    stopped:
      "It stopped part of the way. Import it again, which doubles nothing, or take it back.",
    added: "Added %{amount}",
    next: {
      addresses:
        "Next, pin the houses that you will work: tap Pin every house on a storm or a territory, or draw around them on the map.",
      unplaced:
        "These addresses are not in your address book. Import your county's address file, then this list again, or tap each one to place it.",
    },
    filled: "Existing pins filled in",
    unplaced: "To place by hand",
    skipped: "Skipped rows",
    kept: "Kept, since they are in use",
    line: "Line %{line}",
    more: "Show more",
    show: "Show on the map",
    download: {
      unplaced: "Download the rows to place",
      skipped: "Download the skipped rows",
    },
  },
  place: {
    title: "Place by hand",
    hint: "Zoom in and tap its roof.",
    near: "The address book has %{address} here.",
    save: "Put the pin here",
    done: "Pin placed",
  },
  takeBack: {
    title: "Take this import back",
    question: "Take it back?",
    action: "Take back",
    addresses: "Its houses leave the address book. Pins keep their addresses.",
    leads:
      "Its pins are deleted, and what it filled in is cleared. Pins that someone has worked on stay.",
    doNotKnock:
      "Its marks are removed, and reps may knock on those doors again.",
    boundaries: "Its territories are deleted, except those that have reps.",
    houses:
      "Its pins are deleted. Those that are on a route, or that someone has worked on, stay.",
  },
  skip: {
    no_address: "No address",
    no_coordinates: "No coordinates",
    bad_coordinates: "Its coordinates can't be read",
    projected: "Its coordinates are in feet or meters, not degrees",
    swapped: "Its latitude and longitude are swapped",
    no_outline: "No outline",
    bad_outline: "Its outline encloses no area",
    extra_cells:
      "More cells than columns, as from a comma outside quotation marks",
    not_utf8: "Letters that are not UTF-8: save the file as CSV UTF-8 or .xlsx",
    too_long: "Its address, name or note is too long",
    repeat: "Repeats an earlier row",
    known: "Already in Hailstep",
  },
  codes: {
    import_busy:
      "Another address file is being saved. Continue when it is done.",
    import_closed: "This import has ended, or was taken back.",
    import_other_file: "That is another file. Choose %{name}.",
    too_many_houses:
      "More than 50,000 houses here have no pin. Choose a smaller area.",
    file_empty: "The file has no rows.",
    file_not_text:
      "The file is not UTF-8 text, or a format that Hailstep reads. Save it as CSV UTF-8 or .xlsx.",
    file_old_excel:
      "This is an old or password-protected Excel file. Save it as .xlsx with no password.",
    file_not_kml:
      "This is a web page or other XML, not KML. Download the data file itself.",
    file_not_geojson: "This JSON is not GeoJSON: it has no features.",
    file_damaged:
      "The %{format} file is damaged or cut off (%{detail}). Download or save it again.",
    file_bad_quote:
      "A quotation mark on line %{line} is never closed, so the rows after it run together. Correct that line.",
    file_nothing_in_zip:
      "The zip holds no CSV, Excel, GeoJSON, KML or shapefile. For a geodatabase, download one of those instead.",
    file_shapefile_parts:
      "A shapefile comes in parts. Choose a zip that holds its .shp, .dbf and .prj together.",
    file_too_large:
      "Unpacked, the file is over the limit of 50 MB. Download it as CSV, which may have 2,000,000 rows.",
    file_zip_too_large:
      "The zip is over the limit of 200 MB. Unzip it, and choose the file inside.",
    file_too_many_rows:
      "The file is over the limit of 2,000,000 rows. Download one county at a time.",
    file_too_many_outlines:
      "The file is over the limit of 2,000 boundaries. Parcels can be imported as addresses, if a column holds those.",
    file_projected:
      "The coordinates are projected, in feet or meters such as state plane, not latitude and longitude (first on line %{line}). Download the file in WGS 84, or as a zipped shapefile with its .prj.",
    file_swapped:
      "Latitude and longitude are swapped (first on line %{line}). Exchange the two columns. In GeoJSON and KML, longitude comes first.",
    file_no_coordinates:
      "The file has no coordinates, which an address book needs. Choose its latitude and longitude columns, or import it as leads.",
    file_no_address:
      "No column with addresses was found. Choose the address column.",
    file_no_outline: "The file has no polygons, so it holds no boundaries.",
    file_no_usable_rows: "No row can be imported. Line %{line}: %{cause}.",
  },
};
