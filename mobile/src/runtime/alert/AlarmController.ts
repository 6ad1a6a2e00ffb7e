import type { IncidentRecord } from '../../domain/incident';
import { isInCountdown, selectPresentedIncident } from '../../domain/incidentQueries';
import type { RuntimeContext } from '../RuntimeContext';
import { selectLanguage } from '../selectors';
import { runDetached } from '../support/async';
import { Reconciler } from '../support/Reconciler';

/** Sounds the alarm during a countdown, and lets alert screens appear over the lock screen. */
export class AlarmController {
  private alarmIncidentId: string | null = null;
  private isAlertVisible = false;

  constructor(private readonly context: RuntimeContext) {
    new Reconciler(context, 'update alarm', () => {
      const incident = selectPresentedIncident(context.incidents.listIncidents());
      this.updateLockScreen(incident !== null);
      this.updateAlarm(incident && isInCountdown(incident) ? incident : null);
    });
  }

  private updateLockScreen(isAlertVisible: boolean): void {
    if (isAlertVisible === this.isAlertVisible) return;
    this.isAlertVisible = isAlertVisible;
    const { lockScreen } = this.context.adapters;
    runDetached(this.context, 'set lock screen visibility', () =>
      lockScreen.setAlertVisible(isAlertVisible),
    );
  }

  private updateAlarm(incident: IncidentRecord | null): void {
    const { adapters, appStore, i18n } = this.context;
    if ((incident?.id ?? null) === this.alarmIncidentId) return;
    if (this.alarmIncidentId !== null) {
      runDetached(this.context, 'stop alarm', () => adapters.alarm.stopAlarm());
    }
    this.alarmIncidentId = incident?.id ?? null;
    if (incident === null) return;

    const kind = incident.type === 'test' ? 'test' : 'crash';
    runDetached(this.context, 'start alarm', () =>
      adapters.alarm.startAlarm({
        title: i18n.t(`notifications.alarm.${kind}.title`),
        body: i18n.t(`notifications.alarm.${kind}.body`),
        spokenPrompt: i18n.t(`notifications.alarm.${kind}.speech`),
        language: selectLanguage(appStore.getState()),
      }),
    );
  }
}
