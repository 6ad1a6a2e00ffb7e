import { planFollowUps } from '../../domain/planFollowUps';
import type { Timestamp } from '../../domain/time';
import type { RuntimeContext } from '../RuntimeContext';
import { selectProfile } from '../selectors';
import { Reconciler } from '../support/Reconciler';

export class FollowUpScheduler {
  constructor(private readonly context: RuntimeContext) {
    new Reconciler(context, 'enqueue follow-ups', (now) => this.enqueueFollowUps(now));
  }

  private enqueueFollowUps(now: Timestamp): void {
    const { appStore, incidents } = this.context;
    const profile = selectProfile(appStore.getState());
    for (const incident of incidents.listIncidents()) {
      incidents.addMessages(incident.id, planFollowUps(incident, profile, now));
    }
  }
}
