import { MAX_MODEL_VERSION_LENGTH } from '@sideon/core/report/validateReport';
import convict from 'convict';
import { z } from 'zod';

/** Injection token of the Config. */
export const CONFIG = Symbol('CONFIG');

/** The app gives up after 30 s, so a 503 must be sent before that. */
const MAX_LANGUAGE_MODEL_TIMEOUT_MS = 28_000;

export interface Config {
  host: string;
  port: number;
  corsOrigins: string[];
  trustedProxies: string[];
  rateLimitPerMinute: number;
  languageModel: {
    url: string;
    name: string;
    apiKey: string | null;
    timeoutMs: number;
    concurrency: number;
    queueLimit: number;
  };
}

const httpUrl = z.url({ protocol: /^https?$/ });
const origin = httpUrl.pipe(z.string().refine((url) => new URL(url).origin === url));
const addressOrSubnet = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

// Each key is the name of its variable, because convict starts an error message with the key.
// Numbers are declared as strings, because convict would read "25s" as 25.
const SCHEMA = {
  HOST: {
    doc: 'Address to bind.',
    format: createFormat(z.string().min(1), 'an address or a host name'),
    default: '127.0.0.1',
    env: 'HOST',
  },
  PORT: {
    doc: 'Port to bind; 0 selects a free one.',
    format: createIntegerFormat(0, 65_535),
    default: '3000',
    env: 'PORT',
  },
  CORS_ORIGINS: {
    doc: 'Browser origins that may call the API. A phone needs none.',
    format: createListFormat(origin, 'origins such as https://example.com'),
    default: '',
    env: 'CORS_ORIGINS',
  },
  TRUSTED_PROXIES: {
    doc: 'Proxies whose X-Forwarded-For header gives the client address.',
    format: createListFormat(addressOrSubnet, 'IP addresses or CIDR subnets'),
    default: '',
    env: 'TRUSTED_PROXIES',
  },
  RATE_LIMIT_PER_MINUTE: {
    doc: 'Requests to /reports from one address. A drain of 50 reports sends at most 100.',
    format: createIntegerFormat(1),
    default: '300',
    env: 'RATE_LIMIT_PER_MINUTE',
  },
  LANGUAGE_MODEL_URL: {
    doc: 'Base URL of an OpenAI-compatible server, with or without /v1.',
    format: createFormat(httpUrl, 'set to an http or https URL'),
    default: '',
    env: 'LANGUAGE_MODEL_URL',
    sensitive: true,
  },
  LANGUAGE_MODEL_NAME: {
    doc: 'Model to request. Reports carry it as modelVersion.',
    format: createFormat(
      z.string().min(1).max(MAX_MODEL_VERSION_LENGTH),
      `set to a model name of at most ${MAX_MODEL_VERSION_LENGTH} characters`
    ),
    default: '',
    env: 'LANGUAGE_MODEL_NAME',
  },
  LANGUAGE_MODEL_API_KEY: {
    doc: 'Bearer token for the model server, if it requires one.',
    format: String,
    default: '',
    env: 'LANGUAGE_MODEL_API_KEY',
    sensitive: true,
  },
  LANGUAGE_MODEL_TIMEOUT_MS: {
    doc: 'Deadline of one model call, including its time in the queue.',
    format: createIntegerFormat(1, MAX_LANGUAGE_MODEL_TIMEOUT_MS),
    default: '25000',
    env: 'LANGUAGE_MODEL_TIMEOUT_MS',
  },
  LANGUAGE_MODEL_CONCURRENCY: {
    doc: 'Model calls in flight from this process.',
    format: createIntegerFormat(1),
    default: '4',
    env: 'LANGUAGE_MODEL_CONCURRENCY',
  },
  LANGUAGE_MODEL_QUEUE_LIMIT: {
    doc: 'Requests that may wait for a model call. Any more get 503 at once.',
    format: createIntegerFormat(0),
    default: '100',
    env: 'LANGUAGE_MODEL_QUEUE_LIMIT',
  },
};

/** Throws one error that names every missing or invalid variable. */
export function loadConfig(environment: Record<string, string | undefined>): Config {
  const variables = convict(SCHEMA, { env: environment, args: [] }).validate().getProperties();
  return {
    host: variables.HOST,
    port: Number(variables.PORT),
    corsOrigins: splitList(variables.CORS_ORIGINS),
    trustedProxies: splitList(variables.TRUSTED_PROXIES),
    rateLimitPerMinute: Number(variables.RATE_LIMIT_PER_MINUTE),
    languageModel: {
      url: variables.LANGUAGE_MODEL_URL,
      name: variables.LANGUAGE_MODEL_NAME,
      apiKey: variables.LANGUAGE_MODEL_API_KEY || null,
      timeoutMs: Number(variables.LANGUAGE_MODEL_TIMEOUT_MS),
      concurrency: Number(variables.LANGUAGE_MODEL_CONCURRENCY),
      queueLimit: Number(variables.LANGUAGE_MODEL_QUEUE_LIMIT),
    },
  };
}

function createFormat(schema: z.ZodType, expectation: string): (value: unknown) => void {
  return (value) => {
    if (!schema.safeParse(value).success) {
      throw new Error(`must be ${expectation}`);
    }
  };
}

function createIntegerFormat(min: number, max = Infinity): (value: unknown) => void {
  const schema = z.string().regex(/^\d+$/).transform(Number).pipe(z.int().min(min).max(max));
  const range = max === Infinity ? `of at least ${min}` : `from ${min} to ${max}`;
  return createFormat(schema, `an integer ${range}`);
}

function createListFormat(
  itemSchema: z.ZodType<string, string>,
  expectation: string
): (value: unknown) => void {
  const listSchema = z.string().transform(splitList).pipe(z.array(itemSchema));
  return createFormat(listSchema, `a comma-separated list of ${expectation}`);
}

function splitList(list: string): string[] {
  return list
    .split(',')
    .map((item) => item.trim())
    .filter((item) => item !== '');
}
