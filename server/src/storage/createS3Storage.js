import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  S3Client,
} from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';

const CONNECTION_TIMEOUT_MS = 5000;
const IDLE_TIMEOUT_MS = 60_000;

/** Creates media storage in an existing S3-compatible `bucket`. See createLocalStorage. */
export function createS3Storage({ endpoint, region, bucket, accessKeyId, secretAccessKey }) {
  const client = new S3Client({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    // Self-hosted servers have no DNS name for each bucket, and not all accept trailing checksums.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: CONNECTION_TIMEOUT_MS, socketTimeout: IDLE_TIMEOUT_MS },
  });

  async function* listFiles(prefix) {
    for await (const page of paginateListObjectsV2(
      { client },
      { Bucket: bucket, Prefix: prefix },
    )) {
      for (const object of page.Contents ?? []) {
        yield { key: object.Key, modifiedAt: object.LastModified };
      }
    }
  }

  async function deleteFile(key) {
    await client.send(new DeleteObjectCommand({ Bucket: bucket, Key: key }));
  }

  return {
    async writeFile(key, content) {
      await new Upload({ client, params: { Bucket: bucket, Key: key, Body: content } }).done();
    },
    async openFile(key) {
      try {
        return (await client.send(new GetObjectCommand({ Bucket: bucket, Key: key }))).Body;
      } catch (error) {
        if (error instanceof NoSuchKey) {
          return null;
        }
        throw error;
      }
    },
    listFiles,
    deleteFile,
    async deletePrefix(prefix) {
      for await (const { key } of listFiles(prefix)) {
        await deleteFile(key);
      }
    },
  };
}
