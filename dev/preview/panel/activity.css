.badge {
  display: flex;
  align-items: center;
  gap: 5px;
  padding: 4px 10px;
  border-radius: 12px;
  background: var(--surfaceMuted);
  color: var(--textSubtle);
  font: 12px/16px var(--font-bold);
}

.badge.alarm {
  background: var(--emergency);
  color: var(--onEmergency);
}

.badge:is(.native_sms, .call) {
  background: var(--successSurface);
  color: var(--success);
}

.badge.gateway_sms {
  background: var(--brandSurface);
  color: var(--brand);
}

.badge:is(.composer, .dialer) {
  background: var(--warningSurface);
  color: var(--warning);
}

.notification {
  display: grid;
  padding: 10px 14px;
  border: 0;
  border-radius: 14px;
  background: var(--surfaceMuted);
  color: var(--textStrong);
  font: inherit;
  text-align: left;
  cursor: pointer;
}

.inbox-list li {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: 6px;
  padding: 10px 0;
  border-top: 1px solid var(--surfaceMuted);
  overflow-wrap: anywhere;
}

.inbox-list blockquote {
  grid-column: 1 / -1;
  padding: 8px 12px;
  border-radius: 14px 14px 14px 4px;
  background: var(--surfaceMuted);
  font-size: 13px;
  line-height: 18px;
  white-space: pre-wrap;
}

.inbox-list a {
  color: var(--brand);
}

.system-screen {
  position: absolute;
  inset: 0;
  display: grid;
  grid-template-rows: auto auto minmax(0, 1fr) auto;
  padding: 84px 16px 48px;
  background: linear-gradient(var(--heroTop), var(--heroBottom));
  color: var(--onHero);
  text-align: center;
}

.system-screen time {
  margin-bottom: 24px;
  font: 80px var(--font-bold);
  letter-spacing: -2px;
}
