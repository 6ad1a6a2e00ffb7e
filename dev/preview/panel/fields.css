.icon::before {
  content: attr(data-glyph);
  display: block;
  font: 1.15em/1 Feather;
}

.button-row,
.packet-form {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.stack .button-row > * {
  flex: 1;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 40px;
  padding: 0 14px;
  border: 0;
  border-radius: 12px;
  font: 14px var(--font-bold);
  white-space: nowrap;
  cursor: pointer;
}

.button:active,
.notification:active {
  opacity: 0.7;
}

.button:disabled {
  opacity: 0.45;
  cursor: not-allowed;
}

.button.primary {
  background: var(--brand);
  color: var(--onBrand);
}

.button.secondary {
  border: 1px solid var(--outline);
  background: var(--surface);
  color: var(--textStrong);
}

.button.emergency {
  background: var(--emergency);
  color: var(--onEmergency);
}

.button.text {
  min-height: 32px;
  padding: 0;
  gap: 4px;
  background: none;
  color: var(--brand);
  font-size: 13px;
}

.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 38px;
  white-space: nowrap;
}

.field + .field {
  border-top: 1px solid var(--surfaceMuted);
}

.field [role='switch'] {
  width: 38px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  appearance: none;
  background: radial-gradient(circle, var(--surface) 8px, transparent 8.5px) left / 22px no-repeat
    var(--outlineStrong);
  cursor: pointer;
  transition: background 120ms;
}

.field [role='switch']:checked {
  background-color: var(--brand);
  background-position: right;
}

.field [type='range'] {
  flex: 1;
  width: 0;
  accent-color: var(--brand);
}

.percent {
  width: 40px;
  color: var(--textSubtle);
  font-variant-numeric: tabular-nums;
  text-align: right;
}

.field select {
  padding: 5px 4px;
  border: 0;
  border-radius: 8px;
  background: var(--surfaceMuted);
  color: var(--textStrong);
  font: 12px var(--font-bold);
  cursor: pointer;
}

.field select[data-value='granted'] {
  background: var(--successSurface);
  color: var(--success);
}

.field select:is([data-value='denied'], [data-value='blocked']) {
  background: var(--criticalSurface);
  color: var(--critical);
}

.segments {
  display: flex;
  padding: 3px;
  border-radius: 12px;
  background: var(--surfaceMuted);
}

.segments label {
  position: relative;
  flex: auto;
  padding: 7px 4px;
  border-radius: 9px;
  color: var(--textSubtle);
  font: 13px/18px var(--font-bold);
  text-align: center;
}

.segments label:has(:checked) {
  background: var(--surface);
  box-shadow: 0 1px 3px var(--shadow);
  color: var(--brand);
}

.segments input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}

.packet-form input {
  flex: 1;
  width: 0;
  padding: 0 10px;
  border: 1px solid var(--outlineStrong);
  border-radius: 12px;
  background: none;
  color: inherit;
  font:
    12px ui-monospace,
    monospace;
}

.packet-form input[aria-invalid='true'] {
  border-color: var(--critical);
}
