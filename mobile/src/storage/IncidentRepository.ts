import {
  and,
  desc,
  eq,
  getTableColumns,
  gt,
  inArray,
  isNotNull,
  isNull,
  ne,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';

import type { Incident, IncidentRecord, IncidentSummary } from '../domain/incident';
import { INITIAL_MESSAGE_KINDS } from '../domain/outgoingMessage';
import type { Timestamp } from '../domain/time';
import { INSERTION_ORDER, type Database } from './database';
import { prepareUpsert, type Upsert } from './prepareUpsert';
import { deliveries, incidents, messages } from './schema';

/** Rows are immutable and lists only grow, so a changed row differs in identity at its index. */
function listChangedRows<Row>(rows: readonly Row[], savedRows: readonly Row[] = []): Row[] {
  return rows === savedRows ? [] : rows.filter((row, index) => row !== savedRows[index]);
}

export class IncidentRepository {
  private readonly upsertIncident: Upsert<typeof incidents>;
  private readonly upsertMessage: Upsert<typeof messages>;
  private readonly upsertDelivery: Upsert<typeof deliveries>;

  constructor(private readonly database: Database) {
    this.upsertIncident = prepareUpsert(database, incidents, incidents.id);
    this.upsertMessage = prepareUpsert(database, messages, messages.id);
    this.upsertDelivery = prepareUpsert(database, deliveries, deliveries.id);
  }

  /** Writes the incident, and those of its rows that differ from `savedRecord`. */
  saveIncident(record: IncidentRecord, savedRecord?: IncidentRecord): void {
    this.upsertIncident(record);
    listChangedRows(record.messages, savedRecord?.messages).forEach(this.upsertMessage);
    listChangedRows(record.deliveries, savedRecord?.deliveries).forEach(this.upsertDelivery);
  }

  getIncident(id: string): IncidentRecord | null {
    const incident = this.database.select().from(incidents).where(eq(incidents.id, id)).get();
    return incident ? this.loadRecord(incident) : null;
  }

  /** Every incident that is not archived, oldest first. */
  listOpenIncidents(): IncidentRecord[] {
    return this.database
      .select()
      .from(incidents)
      .where(inArray(incidents.phase, ['active', 'idle']))
      .orderBy(INSERTION_ORDER)
      .all()
      .map((incident) => this.loadRecord(incident));
  }

  /** One page, newest first. `after` is the last row of the previous page. */
  listSummaries(limit: number, after?: Incident): IncidentSummary[] {
    const isInitial = and(
      eq(messages.incidentId, incidents.id),
      inArray(messages.kind, INITIAL_MESSAGE_KINDS),
    );
    const isSentInitial = and(isInitial, inArray(messages.status, ['sent', 'delivered']));
    const openAttemptCount = sql`(json_type(${messages.openAttempt}) is 'object')`;
    const isUnconfirmedInitial = and(
      isInitial,
      isNull(messages.sentAt),
      or(
        gt(messages.unconfirmedAttemptCount, openAttemptCount),
        isNotNull(messages.composerOpenedAt),
      ),
    );
    const isStartedCall = and(
      eq(deliveries.incidentId, incidents.id),
      eq(deliveries.channel, 'call'),
      ne(deliveries.status, 'failed'),
    );
    return this.database
      .select({
        ...getTableColumns(incidents),
        initialMessageCount: this.database.$count(messages, isInitial),
        sentInitialMessageCount: this.database.$count(messages, isSentInitial),
        hasUnconfirmedMessage: this.database
          .$count(messages, isUnconfirmedInitial)
          .mapWith(Boolean),
        hasStartedCall: this.database.$count(deliveries, isStartedCall).mapWith(Boolean),
      })
      .from(incidents)
      .where(after && this.buildOlderCondition(after))
      .orderBy(desc(incidents.appReceivedAt), desc(INSERTION_ORDER))
      .limit(limit)
      .all();
  }

  /** The ids of incidents received after `since` that used the gateway. */
  listGatewayIncidentIds(since: Timestamp): string[] {
    return this.database
      .selectDistinct({ id: incidents.id })
      .from(incidents)
      .innerJoin(messages, eq(messages.incidentId, incidents.id))
      .where(and(gt(incidents.appReceivedAt, since), gt(messages.gatewayAttemptCount, 0)))
      .all()
      .map(({ id }) => id);
  }

  deleteIncident(id: string): void {
    this.database.delete(incidents).where(eq(incidents.id, id)).run();
  }

  deleteAllIncidents(): void {
    this.database.delete(incidents).run();
  }

  private buildOlderCondition({ id, appReceivedAt }: Incident): SQL {
    const rowId = sql`(select rowid from ${incidents} where id = ${id})`;
    return sql`(${incidents.appReceivedAt}, rowid) < (${appReceivedAt}, ${rowId})`;
  }

  private loadRecord(incident: Incident): IncidentRecord {
    return {
      ...incident,
      messages: this.database
        .select()
        .from(messages)
        .where(eq(messages.incidentId, incident.id))
        .orderBy(INSERTION_ORDER)
        .all(),
      deliveries: this.database
        .select()
        .from(deliveries)
        .where(eq(deliveries.incidentId, incident.id))
        .orderBy(INSERTION_ORDER)
        .all(),
    };
  }
}
