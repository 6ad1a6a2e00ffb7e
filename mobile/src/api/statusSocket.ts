import { io } from 'socket.io-client';

import type { StatusSocket } from '../interfaces/StatusSocket';
import type { components } from './schema.generated';

export function createStatusSocket(apiUrl: string): StatusSocket {
  return {
    connect(token, listener) {
      // Socket.IO reads a path in its first argument as a namespace, so the path goes separately.
      const { origin, pathname } = new URL(`${apiUrl}/socket.io`);
      const socket = io(origin, {
        path: pathname,
        transports: ['websocket'],
        auth: { token },
        forceNew: true,
      });
      socket.on('sms_status', (event: components['schemas']['SmsStatusEvent']) => listener(event));
      return () => socket.disconnect();
    },
  };
}
