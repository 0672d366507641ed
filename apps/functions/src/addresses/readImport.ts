import type { Handler } from "../core";
import { holdImport } from "./Imports";

export const readImport: Handler<"readImport"> = ({ importId }, context) =>
  holdImport(context, importId);
