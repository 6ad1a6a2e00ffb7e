import { z } from 'zod';

/** The countries and short numbers that the server can text. */
export const gatewayCapabilitiesSchema = z.object({
  allowedCountries: z.array(z.string()),
  shortNumbers: z.array(z.string()),
});

export type GatewayCapabilities = z.infer<typeof gatewayCapabilitiesSchema>;

export type ServerCheck = { isReachable: true; latencyMs: number } | { isReachable: false };
