import { z } from 'zod';

import { DEV_PORTS } from '../ports';

const portSchema = z.coerce.number().int().min(1).max(65_535);

/** The query parameters of the preview's address. */
const previewOptionsSchema = z.object({
  view: z.enum(['panel', 'app']).default('panel'),
  clock: z.enum(['real', 'fake']).default('real'),
  gateway: z.enum(['real', 'fake']).default('real'),
  /** Applies until the control panel stores another one. */
  platform: z.enum(['android', 'ios']).default('android'),
  serverPort: portSchema.default(DEV_PORTS.server),
  sinkPort: portSchema.default(DEV_PORTS.sinkHttp),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

export function parsePreviewOptions(query: string): PreviewOptions {
  const result = previewOptionsSchema.safeParse(Object.fromEntries(new URLSearchParams(query)));
  if (!result.success) throw new Error(`invalid query parameter: ${z.prettifyError(result.error)}`);
  return result.data;
}

/** The server and the sink run on the host that serves the preview. */
export function getServiceUrl(port: number): string {
  return `http://${window.location.hostname}:${port}`;
}
