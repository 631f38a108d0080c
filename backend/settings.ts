import * as z from 'zod';

import { DEFAULT_CATALOG_DIR } from './catalog/load';

/** Each setting under the name of its environment variable; docs/hosting.md explains them. */
const environment = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  HOST: z.string().default('0.0.0.0'),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  CATALOG_DIR: z.string().default(DEFAULT_CATALOG_DIR),
  WEB_DIR: z.string().default('dist/web'),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  TRUST_PROXY: z
    .string()
    .refine((list) => !/^(\d+|true|false)$/.test(list), "must list the proxies' addresses or ranges")
    .optional(),
  RATE_LIMIT: z.coerce.number().int().min(1).optional(),
});

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  catalogDir: string;
  webDir: string;
  publicUrl?: string;
  trustProxy?: string;
  rateLimit?: number;
}

/** An empty variable counts as unset. `defaults` go before the built-in ones. */
export function readSettings(
  variables: Record<string, string | undefined> = process.env,
  defaults: Partial<Record<keyof typeof environment.shape, string>> = {},
): Settings {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const { data, error } = environment.safeParse({ ...defaults, ...given });
  if (error) throw new Error(error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n'));
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: data.DATA_DIR,
    databaseUrl: data.DATABASE_URL,
    catalogDir: data.CATALOG_DIR,
    webDir: data.WEB_DIR,
    publicUrl: data.PUBLIC_URL,
    trustProxy: data.TRUST_PROXY,
    rateLimit: data.RATE_LIMIT,
  };
}
