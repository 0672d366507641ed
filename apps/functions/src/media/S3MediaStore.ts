import {
  DeleteObjectCommand,
  GetObjectCommand,
  S3Client,
} from "@aws-sdk/client-s3";
import { Upload } from "@aws-sdk/lib-storage";
import { getSignedUrl } from "@aws-sdk/s3-request-presigner";
import { z } from "zod";
import { readSettings, webAddressSchema } from "../core";
import type { Env } from "../core";
import { SIGNED_URL_SECONDS } from "./MediaStore";
import type { MediaStore } from "./MediaStore";

const settingsSchema = z.object({
  MEDIA_URL: webAddressSchema,
  MEDIA_REGION: z.string().min(1).default("auto"),
  MEDIA_BUCKET: z.string().min(1),
  MEDIA_ACCESS_KEY: z.string().min(1),
  MEDIA_SECRET_KEY: z.string().min(1),
});

export function createS3MediaStore(env: Env): MediaStore {
  const settings = readSettings(settingsSchema, env);
  const Bucket = settings.MEDIA_BUCKET;
  const client = new S3Client({
    endpoint: settings.MEDIA_URL,
    region: settings.MEDIA_REGION,
    forcePathStyle: true,
    credentials: {
      accessKeyId: settings.MEDIA_ACCESS_KEY,
      secretAccessKey: settings.MEDIA_SECRET_KEY,
    },
    // "auto" would ask the instance metadata address where it runs.
    defaultsMode: "standard",
    // By default a store that has gone silent is waited on for ever.
    requestHandler: { connectionTimeout: 10_000, socketTimeout: 45_000 },
    // Stores other than Amazon's refuse the checksums that are sent by default.
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
  });

  return {
    async put(Key, { body, contentType }) {
      const params = { Bucket, Key, Body: body, ContentType: contentType };
      await new Upload({ client, params, queueSize: 1 }).done();
    },
    signedUrl: (Key, expiresIn = SIGNED_URL_SECONDS) =>
      getSignedUrl(client, new GetObjectCommand({ Bucket, Key }), {
        expiresIn,
      }),
    async remove(Key) {
      try {
        await client.send(new DeleteObjectCommand({ Bucket, Key }));
      } catch (error) {
        // Unlike Amazon's store, Google's refuses to remove what is not there.
        if ((error as Error).name !== "NoSuchKey") throw error;
      }
    },
  };
}
