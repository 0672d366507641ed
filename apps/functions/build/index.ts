import path from "node:path";
import { bundleFunctions } from "./BundleFunctions";

void bundleFunctions(
  path.join(__dirname, "../src/index.ts"),
  path.join(__dirname, "../lib"),
);
