import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LevelWithSilent } from 'pino';
import * as z from 'zod/mini';

import { DEFAULT_RATE_LIMITS, type RateLimits } from './services/rateLimiter';

export interface SmtpConfig {
  url: string;
  sender: string;
  /** A PEM file of the certificate authorities to trust, instead of the public ones. */
  caFile: string | undefined;
}

export interface ServerConfig {
  databaseUrl: string;
  port: number;
  mediaDirectory: string;
  /** The exported browser app. */
  webDirectory: string;
  smtp: SmtpConfig | null;
  allowedOrigins: (string | RegExp)[];
  trustedProxies: string[];
  maxRowsPerAccount: number;
  maxMediaBytesPerAccount: number;
  rateLimits: RateLimits;
  logLevel: LevelWithSilent;
}

/** A start-up failure that the operator can fix. `message` names the setting. */
export class ConfigError extends Error {
  override name = 'ConfigError';
}

function createIntegerSetting(minimum: number, maximum: number): z.ZodMiniType<number> {
  const error = `must be an integer from ${minimum} to ${maximum}`;
  return z.pipe(
    z.transform(Number),
    z.int(error).check(z.gte(minimum, error), z.lte(maximum, error)),
  );
}

function createListSetting(itemSchema: z.ZodMiniType<string, string>): z.ZodMiniType<string[]> {
  const splitList = (text: string): string[] => text.split(/[\s,]+/).filter(Boolean);
  return z._default(z.pipe(z.transform(splitList), z.array(itemSchema)), []);
}

const originSchema = z.pipe(
  z.url({ protocol: /^https?$/, error: 'must list origins such as https://app.example.com' }),
  z.transform((url) => new URL(url).origin),
);

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'must list IP addresses, CIDR ranges, loopback, linklocal or uniquelocal',
);

const DATABASE_URL_ERROR = 'must be a URL such as postgresql://user:password@host:5432/chalkbid';

const environmentSchema = z
  .object({
    DATABASE_URL: z
      .string(DATABASE_URL_ERROR)
      .check(z.regex(/^postgres(ql)?:\/\//, DATABASE_URL_ERROR)),
    PORT: z._default(createIntegerSetting(0, 65_535), 3000),
    MEDIA_DIR: z.string('must name the directory for uploaded photos and logos'),
    SMTP_URL: z.optional(
      z.url({
        protocol: /^smtps?$/,
        error: 'must be a URL such as smtps://user:password@host:465',
      }),
    ),
    SMTP_CA_FILE: z.optional(z.string().check(z.refine(existsSync, 'must name an existing file'))),
    MAIL_FROM: z.optional(z.string().check(z.includes('@', 'must contain an e-mail address'))),
    ALLOWED_ORIGINS: createListSetting(originSchema),
    TRUSTED_PROXIES: createListSetting(proxySchema),
    MAX_ROWS_PER_ACCOUNT: z._default(createIntegerSetting(1, 2e9), 1_000_000),
    MAX_MEDIA_BYTES_PER_ACCOUNT: z._default(createIntegerSetting(1, 1e15), 20e9),
    LOG_LEVEL: z._default(z.enum(['info', 'warn', 'error'], 'must be info, warn or error'), 'info'),
  })
  .check(
    z.refine((settings) => !settings.SMTP_URL || settings.MAIL_FROM !== undefined, {
      path: ['MAIL_FROM'],
      error: 'is required when SMTP_URL is set',
    }),
  );

/** Throws a ConfigError that lists every invalid setting. Values are omitted: some hold secrets. */
export function parseConfig(environment: Record<string, string | undefined>): ServerConfig {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `  ${String(issue.path[0])} ${issue.message}`);
    throw new ConfigError(['Invalid settings:', ...lines].join('\n'));
  }
  const settings = result.data;
  return {
    databaseUrl: settings.DATABASE_URL,
    port: settings.PORT,
    mediaDirectory: path.resolve(settings.MEDIA_DIR),
    webDirectory: path.resolve(__dirname, '../dist'),
    smtp:
      settings.SMTP_URL && settings.MAIL_FROM
        ? { url: settings.SMTP_URL, sender: settings.MAIL_FROM, caFile: settings.SMTP_CA_FILE }
        : null,
    allowedOrigins: settings.ALLOWED_ORIGINS,
    trustedProxies: settings.TRUSTED_PROXIES,
    maxRowsPerAccount: settings.MAX_ROWS_PER_ACCOUNT,
    maxMediaBytesPerAccount: settings.MAX_MEDIA_BYTES_PER_ACCOUNT,
    rateLimits: DEFAULT_RATE_LIMITS,
    logLevel: settings.LOG_LEVEL,
  };
}
