import { useState, type ReactElement, type SubmitEvent } from 'react';

import { PanelButton } from './fields';
import { hexPacketSchema } from './hexPacketSchema';

export function RawPacketForm({ onSend }: { onSend: (bytes: Uint8Array) => void }): ReactElement {
  const [hex, setHex] = useState('');
  const [error, setError] = useState<string>();

  const submitPacket = (event: SubmitEvent): void => {
    event.preventDefault();
    const result = hexPacketSchema.safeParse(hex);
    setError(result.error?.issues[0]?.message);
    if (result.success) onSend(result.data);
  };

  return (
    <form className="packet-form" onSubmit={submitPacket}>
      <input
        aria-label="Raw packet"
        aria-invalid={error !== undefined}
        placeholder="Raw packet in hex"
        spellCheck={false}
        value={hex}
        onChange={({ target }) => setHex(target.value)}
      />
      <PanelButton label="Send" />
      {error && <p role="alert">{error}</p>}
    </form>
  );
}
