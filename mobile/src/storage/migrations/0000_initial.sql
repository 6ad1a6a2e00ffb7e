CREATE TABLE `contacts` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`phoneE164` text NOT NULL,
	`role` text NOT NULL,
	`callOnSos` integer NOT NULL,
	`createdAt` integer NOT NULL,
	`introducedAt` integer
);
--> statement-breakpoint
CREATE UNIQUE INDEX `contacts_phoneE164_unique` ON `contacts` (`phoneE164`);--> statement-breakpoint
CREATE TABLE `deliveries` (
	`id` text PRIMARY KEY NOT NULL,
	`incidentId` text NOT NULL,
	`messageId` text,
	`recipient` text NOT NULL,
	`recipientName` text,
	`channel` text NOT NULL,
	`callMode` text,
	`status` text NOT NULL,
	`failureReason` text,
	`error` text,
	`at` integer NOT NULL,
	FOREIGN KEY (`incidentId`) REFERENCES `incidents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `deliveries_incidentId_channel` ON `deliveries` (`incidentId`,`channel`);--> statement-breakpoint
CREATE TABLE `incidents` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`state` text NOT NULL,
	`phase` text NOT NULL,
	`severity` integer,
	`deviceEventAt` integer NOT NULL,
	`appReceivedAt` integer NOT NULL,
	`lat` real,
	`lon` real,
	`accuracyM` real,
	`address` text,
	`locationQuality` text NOT NULL,
	`locatedAt` integer,
	`latestFix` text,
	`headingDeg` real,
	`countdownStartedAt` integer,
	`countdownEndsAt` integer,
	`deadlineAt` integer NOT NULL,
	`resumedAt` integer,
	`cancelledAt` integer,
	`stoppedAt` integer,
	`retractedAt` integer,
	`isDismissed` integer NOT NULL,
	`messageText` text NOT NULL,
	`testResult` text
);
--> statement-breakpoint
CREATE INDEX `incidents_appReceivedAt` ON `incidents` (`appReceivedAt`);--> statement-breakpoint
CREATE INDEX `incidents_phase` ON `incidents` (`phase`);--> statement-breakpoint
CREATE TABLE `messages` (
	`id` text PRIMARY KEY NOT NULL,
	`incidentId` text NOT NULL,
	`kind` text NOT NULL,
	`updateReason` text,
	`recipient` text NOT NULL,
	`status` text NOT NULL,
	`createdAt` integer NOT NULL,
	`sentAt` integer,
	`sentChannel` text,
	`text` text,
	`reportedFix` text,
	`nextAttemptAt` integer,
	`nativeDueAt` integer NOT NULL,
	`gatewayDueAt` integer NOT NULL,
	`openAttempt` text,
	`nativeAttemptCount` integer NOT NULL,
	`gatewayAttemptCount` integer NOT NULL,
	`unansweredNativeCount` integer NOT NULL,
	`unconfirmedAttemptCount` integer NOT NULL,
	`simId` integer,
	`isGatewayRejected` integer NOT NULL,
	`lastFailureReason` text,
	`needsManualSend` integer NOT NULL,
	`manualPromptAt` integer,
	`composerOpenedAt` integer,
	FOREIGN KEY (`incidentId`) REFERENCES `incidents`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `messages_incidentId` ON `messages` (`incidentId`);--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
