import { initializeApp } from "firebase-admin/app";
import { SECRETS } from "./core";
import { createFunctions } from "./createFunctions";
import { createPhoneNotifier } from "./inbox/PhoneNotifier";
import { createS3MediaStore } from "./media/S3MediaStore";

export = createFunctions({
  app: initializeApp(),
  env: process.env,
  secrets: SECRETS,
  now: () => new Date(),
  createMediaStore: createS3MediaStore,
  createNotifier: createPhoneNotifier,
});
