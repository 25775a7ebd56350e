import { boolean, number, object, string } from 'yup';
import { APP_VERSION_PATTERN, FIRST_APP_VERSION } from './http/appVersion.js';

const MIN_SECRET_LENGTH = 32;

const s3SettingSchema = string().when('S3_BUCKET', {
  is: Boolean,
  then: schema => schema.required(),
});

const portSchema = number().integer().min(0).max(65_535);

const environmentSchema = object({
  DATABASE_URL: string().required(),
  DATABASE_POOL_SIZE: number().integer().min(2).default(10),
  DATABASE_TIMEOUT_SECONDS: number().integer().min(1).max(3600).default(5),
  TOKEN_SECRET: string().required().min(MIN_SECRET_LENGTH),
  SUBJECT_HASH_SECRET: string().required().min(MIN_SECRET_LENGTH),
  OIDC_ISSUER: string().required(),
  OIDC_CLIENT_ID: string().required(),
  OPERATOR_NAME: string().trim(),
  OPERATOR_EMAIL: string().trim().email(),
  HOST: string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  METRICS_PORT: portSchema,
  TRUSTED_PROXY_COUNT: number().integer().min(0).default(0),
  MEDIA_DIRECTORY: string().required().default('.data/media'),
  S3_BUCKET: string(),
  S3_ENDPOINT: s3SettingSchema,
  S3_REGION: string().default('us-east-1'),
  S3_ACCESS_KEY_ID: s3SettingSchema,
  S3_SECRET_ACCESS_KEY: s3SettingSchema,
  MIN_APP_VERSION: string()
    .matches(
      APP_VERSION_PATTERN,
      ({ path, value }) => `${path} must be major.minor.patch, received "${value}"`,
    )
    .default(FIRST_APP_VERSION),
  RUN_JOB_WORKERS: boolean().default(true),
  LOG_LEVEL: string().oneOf(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

// Actions a minute. `invalidAuthentication` is counted for each address, the others for each member.
const RATE_LIMITS = {
  invalidAuthentication: 1200,
  authentication: 120,
  request: 3000,
  discovery: 120,
  upload: 30,
  report: 20,
  guardianNumber: 10,
  invitationAttempt: 10,
  socketEvent: 1200,
};

/** Reads the settings from `environment`. Throws an error that names each invalid one. */
export function readConfig(environment) {
  let settings;
  try {
    settings = environmentSchema.validateSync({ ...environment }, { abortEarly: false });
  } catch (error) {
    throw new Error(`Invalid settings: ${error.errors.join('; ')}`);
  }
  return {
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: settings.DATABASE_POOL_SIZE,
    databaseTimeoutMs: settings.DATABASE_TIMEOUT_SECONDS * 1000,
    tokenSecret: settings.TOKEN_SECRET,
    subjectHashSecret: settings.SUBJECT_HASH_SECRET,
    oidc: { issuer: settings.OIDC_ISSUER, clientId: settings.OIDC_CLIENT_ID },
    operator: { name: settings.OPERATOR_NAME, email: settings.OPERATOR_EMAIL },
    host: settings.HOST,
    port: settings.PORT,
    metricsPort: settings.METRICS_PORT,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
    mediaDirectory: settings.MEDIA_DIRECTORY,
    s3: settings.S3_BUCKET && {
      bucket: settings.S3_BUCKET,
      endpoint: settings.S3_ENDPOINT,
      region: settings.S3_REGION,
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    },
    minAppVersion: settings.MIN_APP_VERSION,
    runsJobWorkers: settings.RUN_JOB_WORKERS,
    logLevel: settings.LOG_LEVEL,
    rateLimits: RATE_LIMITS,
  };
}
