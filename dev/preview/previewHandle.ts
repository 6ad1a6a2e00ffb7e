import type { Unsubscribe } from '../../mobile/src/interfaces/Unsubscribe';
import type { Preview } from './phone/Preview';

declare global {
  interface Window {
    /** Set on the top window once the app's frame has started. */
    preview?: Preview;
  }
}

const CHANGE_EVENT = 'previewchange';

/** A page that is not in a frame is its own parent. */
export function publishPreview(preview: Preview | undefined): void {
  window.parent.preview = preview;
  window.parent.dispatchEvent(new Event(CHANGE_EVENT));
}

export function observePreview(listener: () => void): Unsubscribe {
  window.addEventListener(CHANGE_EVENT, listener);
  return () => window.removeEventListener(CHANGE_EVENT, listener);
}
