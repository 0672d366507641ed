export type FileReason =
  | "file_empty"
  | "file_not_text"
  | "file_old_excel"
  | "file_not_kml"
  | "file_not_geojson"
  | "file_damaged"
  | "file_bad_quote"
  | "file_nothing_in_zip"
  | "file_shapefile_parts"
  | "file_too_large"
  | "file_zip_too_large"
  | "file_too_many_rows"
  | "file_too_many_outlines"
  | "file_projected"
  | "file_swapped"
  | "file_no_coordinates"
  | "file_no_address"
  | "file_no_outline"
  | "file_no_usable_rows";

/** Why a whole file cannot be imported. The app words it, with `values` filled in. */
export class FileProblem extends Error {
  constructor(
    readonly reason: FileReason,
    readonly values: Record<string, string | number> = {},
  ) {
    super(reason);
  }
}

/** What a parser's own error means for the file. */
export function damaged(format: string, error: unknown): FileProblem {
  if (error instanceof FileProblem) return error;
  const detail =
    error instanceof Error
      ? error.message.replace(/\s+/g, " ").slice(0, 120)
      : "";
  return new FileProblem("file_damaged", { format, detail });
}

export function parsing<Result>(format: string, parse: () => Result): Result {
  try {
    return parse();
  } catch (error) {
    throw damaged(format, error);
  }
}
