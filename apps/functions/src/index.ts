import { initializeApp } from "firebase-admin/app";
import { createFunctions } from "./createFunctions";
import { createPhoneNotifier } from "./inbox/PhoneNotifier";
import { createS3MediaStore } from "./media/S3MediaStore";

export = createFunctions({
  app: initializeApp(),
  env: process.env,
  secrets: ["CODE_SECRET", "SMTP_URL", "MEDIA_SECRET_KEY"],
  now: () => new Date(),
  createMediaStore: createS3MediaStore,
  createNotifier: createPhoneNotifier,
});
