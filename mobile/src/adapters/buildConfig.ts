import { z } from 'zod';

export interface BuildConfig {
  apiUrl: string;
  mapboxToken: string | null;
  /** Whether the iOS build has Apple's critical-alerts entitlement. */
  hasCriticalAlerts: boolean;
}

export function parseBuildConfig(
  variables: Record<string, string | undefined>,
  isRelease: boolean,
): BuildConfig {
  const schema = z.object({
    EXPO_PUBLIC_API_URL: z
      .url(
        isRelease
          ? { protocol: /^https$/, error: 'must be an https:// URL in a release build' }
          : { protocol: /^https?$/, error: 'must be an http:// or https:// URL' },
      )
      .regex(/^[^?#]*$/, 'must have no query or fragment'),
    EXPO_PUBLIC_MAPBOX_TOKEN: z
      .string()
      .regex(/^(pk\.\S+)?$/, 'must be a public token (pk.), because it ships inside the app')
      .optional(),
    EXPO_PUBLIC_IOS_CRITICAL_ALERTS: z.enum(['true', 'false', '']).optional(),
  });
  const { data, error } = schema.safeParse(variables);
  if (error) {
    throw new Error(
      `Invalid build configuration (see mobile/.env.example):\n${z.prettifyError(error)}`,
    );
  }
  return {
    apiUrl: data.EXPO_PUBLIC_API_URL.replace(/\/+$/, ''),
    mapboxToken: data.EXPO_PUBLIC_MAPBOX_TOKEN || null,
    hasCriticalAlerts: data.EXPO_PUBLIC_IOS_CRITICAL_ALERTS === 'true',
  };
}

/** app.config.ts calls this too, so an invalid value fails the build and never reaches a phone. */
export function readBuildConfig(): BuildConfig {
  // The bundler inlines only variables that are spelled out in full.
  const variables = {
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL,
    EXPO_PUBLIC_MAPBOX_TOKEN: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
    EXPO_PUBLIC_IOS_CRITICAL_ALERTS: process.env.EXPO_PUBLIC_IOS_CRITICAL_ALERTS,
  };
  return parseBuildConfig(variables, process.env.NODE_ENV === 'production');
}
