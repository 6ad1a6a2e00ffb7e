import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Contact } from '../domain/contact';
import type { Delivery } from '../domain/delivery';
import type { Incident } from '../domain/incident';
import type { OutgoingMessage } from '../domain/outgoingMessage';

export const settings = sqliteTable('settings', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});

export const contacts = sqliteTable('contacts', {
  id: text().primaryKey(),
  name: text().notNull(),
  phoneE164: text().notNull().unique(),
  role: text().$type<Contact['role']>().notNull(),
  callOnSos: integer({ mode: 'boolean' }).notNull(),
  createdAt: integer().notNull(),
  introducedAt: integer(),
});

export const incidents = sqliteTable(
  'incidents',
  {
    id: text().primaryKey(),
    type: text().$type<Incident['type']>().notNull(),
    state: text().$type<Incident['state']>().notNull(),
    phase: text().$type<Incident['phase']>().notNull(),
    severity: integer(),
    deviceEventAt: integer().notNull(),
    appReceivedAt: integer().notNull(),
    lat: real(),
    lon: real(),
    accuracyM: real(),
    address: text(),
    locationQuality: text().$type<Incident['locationQuality']>().notNull(),
    locatedAt: integer(),
    latestFix: text({ mode: 'json' }).$type<Incident['latestFix']>(),
    headingDeg: real(),
    countdownStartedAt: integer(),
    countdownEndsAt: integer(),
    deadlineAt: integer().notNull(),
    resumedAt: integer(),
    cancelledAt: integer(),
    stoppedAt: integer(),
    retractedAt: integer(),
    isDismissed: integer({ mode: 'boolean' }).notNull(),
    messageText: text().notNull(),
    testResult: text({ mode: 'json' }).$type<Incident['testResult']>(),
  },
  (table) => [
    index('incidents_appReceivedAt').on(table.appReceivedAt),
    index('incidents_phase').on(table.phase),
  ],
);

export const messages = sqliteTable(
  'messages',
  {
    id: text().primaryKey(),
    incidentId: text()
      .notNull()
      .references(() => incidents.id, { onDelete: 'cascade' }),
    kind: text().$type<OutgoingMessage['kind']>().notNull(),
    updateReason: text().$type<OutgoingMessage['updateReason']>(),
    recipient: text({ mode: 'json' }).$type<OutgoingMessage['recipient']>().notNull(),
    status: text().$type<OutgoingMessage['status']>().notNull(),
    createdAt: integer().notNull(),
    sentAt: integer(),
    sentChannel: text().$type<OutgoingMessage['sentChannel']>(),
    text: text(),
    reportedFix: text({ mode: 'json' }).$type<OutgoingMessage['reportedFix']>(),
    nextAttemptAt: integer(),
    nativeDueAt: integer().notNull(),
    gatewayDueAt: integer().notNull(),
    openAttempt: text({ mode: 'json' }).$type<OutgoingMessage['openAttempt']>(),
    nativeAttemptCount: integer().notNull(),
    gatewayAttemptCount: integer().notNull(),
    unansweredNativeCount: integer().notNull(),
    unconfirmedAttemptCount: integer().notNull(),
    simId: integer(),
    isGatewayRejected: integer({ mode: 'boolean' }).notNull(),
    lastFailureReason: text().$type<OutgoingMessage['lastFailureReason']>(),
    needsManualSend: integer({ mode: 'boolean' }).notNull(),
    manualPromptAt: integer(),
    composerOpenedAt: integer(),
  },
  (table) => [index('messages_incidentId').on(table.incidentId)],
);

export const deliveries = sqliteTable(
  'deliveries',
  {
    id: text().primaryKey(),
    incidentId: text()
      .notNull()
      .references(() => incidents.id, { onDelete: 'cascade' }),
    messageId: text(),
    recipient: text().notNull(),
    recipientName: text(),
    channel: text().$type<Delivery['channel']>().notNull(),
    callMode: text().$type<Delivery['callMode']>(),
    status: text().$type<Delivery['status']>().notNull(),
    failureReason: text().$type<Delivery['failureReason']>(),
    error: text(),
    at: integer().notNull(),
  },
  (table) => [index('deliveries_incidentId_channel').on(table.incidentId, table.channel)],
);
