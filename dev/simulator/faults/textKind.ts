export type TextKind = 'crash' | 'sos' | 'retraction' | 'follow_up';

/** Reads the kind from the English text, as a recipient would. */
export function getTextKind(text: string): TextKind {
  if (text.startsWith('Automatic crash alert')) return 'crash';
  if (text.startsWith('SOS button pressed')) return 'sos';
  return text.includes('are OK and need no help') ? 'retraction' : 'follow_up';
}
