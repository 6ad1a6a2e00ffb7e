import type { Adapters } from '../../mobile/src/interfaces/Adapters';
import type { PhoneEvent } from '../../mobile/test/fakes/phoneEvent';

function describeEvent(event: PhoneEvent): { title: string; body: string } | null {
  switch (event.type) {
    case 'sms_submitted': {
      const { to, result, text } = event.attempt;
      return { title: `Simulated text to ${to}: ${result}`, body: text };
    }
    case 'composer_opened':
      return { title: `Simulated composer for ${event.composer.to}`, body: event.composer.text };
    case 'call_started':
      return { title: `Simulated call to ${event.call.to}`, body: `Mode: ${event.call.mode}` };
    default:
      return null;
  }
}

/** Shows a simulated text or call in Metro's log and as a silent notification. */
export function reportEvent(event: PhoneEvent, { notifier, logger }: Adapters): void {
  const description = describeEvent(event);
  if (!description) return;
  console.log(new Date().toISOString(), description.title, description.body);
  notifier
    .showNotification({ ...description, id: description.title, priority: 'silent' })
    .catch((error: unknown) => logger.logFailure('report simulated event', error));
}
