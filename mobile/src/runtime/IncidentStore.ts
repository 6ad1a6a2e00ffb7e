import { createStore } from 'zustand/vanilla';

import { EMPTY_JOURNAL, type AlertJournal } from '../domain/alertJournal';
import type { Delivery } from '../domain/delivery';
import { PACKET_REPEAT_WINDOW_MS } from '../domain/deviceEvent';
import type { IncidentRecord } from '../domain/incident';
import { hasPendingMessages } from '../domain/incidentQueries';
import { deriveIncidentPhase, deriveIncidentState } from '../domain/incidentState';
import { createMessage, type MessageDraft, type OutgoingMessage } from '../domain/outgoingMessage';
import { shiftTimestamps } from '../domain/shiftTimestamps';
import type { Timestamp } from '../domain/time';
import type { RandomSource } from '../interfaces/RandomSource';
import type { SteadyClock } from './support/SteadyClock';

interface IncidentStoreState {
  incidents: IncidentRecord[];
  journal: AlertJournal;
}

type Changes<Row> = Partial<Row> | ((row: Row) => Partial<Row>);

/** Returns `row` itself when `changes` alters no field. */
function applyChanges<Row>(row: Row, changes: Changes<Row>): Row {
  const fields = typeof changes === 'function' ? changes(row) : changes;
  const names = Object.keys(fields) as (keyof Row)[];
  return names.every((name) => Object.is(fields[name], row[name])) ? row : { ...row, ...fields };
}

/** Returns `rows` itself when the row is absent or unchanged, so that no subscriber is notified. */
function updateRow<Row extends { id: string }>(
  rows: Row[],
  id: string,
  update: (row: Row) => Row,
): Row[] {
  const row = rows.findLast((candidate) => candidate.id === id);
  if (row === undefined) return rows;
  const updatedRow = update(row);
  return updatedRow === row ? rows : rows.map((other) => (other === row ? updatedRow : other));
}

/** Owns the open incidents. An update to an incident that has been deleted does nothing. */
export class IncidentStore {
  readonly store = createStore<IncidentStoreState>(() => ({
    incidents: [],
    journal: EMPTY_JOURNAL,
  }));

  constructor(
    private readonly clock: SteadyClock,
    private readonly random: RandomSource,
  ) {}

  /** Oldest first. */
  listIncidents(): IncidentRecord[] {
    return this.store.getState().incidents;
  }

  findIncident(id: string): IncidentRecord | undefined {
    return this.listIncidents().find((incident) => incident.id === id);
  }

  getJournal(): AlertJournal {
    return this.store.getState().journal;
  }

  /** Whether a jump in time could move a deadline or defeat packet deduplication. */
  hasRunningDeadlines(now: Timestamp): boolean {
    return (
      this.listIncidents().some(
        (incident) => incident.phase === 'active' || hasPendingMessages(incident),
      ) ||
      this.getJournal().handledEvents.some(
        ({ receivedAt }) => Math.abs(now - receivedAt) < PACKET_REPEAT_WINDOW_MS,
      )
    );
  }

  /** Runs every `Reconciler` after a change outside this store, such as the passing of time. */
  notifySubscribers(): void {
    this.store.setState({});
  }

  addIncident(incident: IncidentRecord): void {
    this.store.setState({ incidents: [...this.listIncidents(), incident] });
  }

  removeIncident(id: string): void {
    this.store.setState({
      incidents: this.listIncidents().filter((incident) => incident.id !== id),
    });
  }

  /** Applies `changes`, then derives `state` and `phase` from the result. */
  updateIncident(id: string, changes: Changes<IncidentRecord>): void {
    const now = this.clock.getTime();
    const incidents = updateRow(this.listIncidents(), id, (incident) => {
      const updated = applyChanges(incident, changes);
      return applyChanges(updated, {
        state: deriveIncidentState(updated, now),
        phase: deriveIncidentPhase(updated, now),
      });
    });
    if (incidents !== this.listIncidents()) this.store.setState({ incidents });
  }

  /** Derives `state` and `phase` again, for the current time. */
  refreshDerivedState(id: string): void {
    this.updateIncident(id, {});
  }

  addMessages(incidentId: string, drafts: readonly MessageDraft[]): void {
    if (drafts.length === 0) return;
    const now = this.clock.getTime();
    const added = drafts.map((draft) =>
      createMessage(this.random.createId(), incidentId, draft, now),
    );
    this.updateIncident(incidentId, ({ messages }) => ({ messages: [...messages, ...added] }));
  }

  updateMessage({ incidentId, id }: OutgoingMessage, changes: Changes<OutgoingMessage>): void {
    this.updateIncident(incidentId, ({ messages }) => ({
      messages: updateRow(messages, id, (message) => applyChanges(message, changes)),
    }));
  }

  addDelivery(delivery: Delivery): void {
    this.updateIncident(delivery.incidentId, ({ deliveries }) => ({
      deliveries: [...deliveries, delivery],
    }));
  }

  updateDelivery(incidentId: string, id: string, changes: Changes<Delivery>): void {
    this.updateIncident(incidentId, ({ deliveries }) => ({
      deliveries: updateRow(deliveries, id, (delivery) => applyChanges(delivery, changes)),
    }));
  }

  /** Keeps the age of each journal entry when the time base jumps. */
  shiftJournal(offsetMs: number): void {
    this.updateJournal((journal) => shiftTimestamps(journal, offsetMs));
  }

  updateJournal(changes: Changes<AlertJournal>): void {
    this.store.setState({ journal: applyChanges(this.getJournal(), changes) });
  }
}
