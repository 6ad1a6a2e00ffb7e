* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 480px;
  margin: 0 auto;
  padding: 12px 16px 0;
  background: var(--canvas);
  color: var(--text-strong);
  font:
    500 0.9375rem/1.4 Inter,
    -apple-system,
    Roboto,
    Arial,
    sans-serif;
  overflow-wrap: anywhere;
}

svg {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

header,
.brand,
.badge,
.button {
  display: flex;
  align-items: center;
  gap: 8px;
}

header {
  flex-wrap: wrap;
  justify-content: space-between;
  margin-bottom: 16px;
}

.brand {
  font-size: 1.0625rem;
  font-weight: 800;
}

h1 {
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.15;
  letter-spacing: -0.02em;
  text-wrap: balance;
}

h2 {
  margin: 20px 4px 8px;
  color: var(--text-subtle);
  font-size: 0.75rem;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.lead {
  margin-top: 8px;
  color: var(--text-subtle);
  font-size: 1rem;
}

.card {
  padding: 16px;
  border: 1px solid var(--outline);
  border-radius: 22px;
  background: var(--surface);
}

dt,
.caption {
  color: var(--text-subtle);
  font-size: 0.8125rem;
}

/* Sized by the viewport, because a coordinate must never wrap. */
dd {
  margin-bottom: 8px;
  font-size: min(10.5vw, 46px);
  font-weight: 800;
  font-variant-numeric: tabular-nums;
  line-height: 1.1;
  letter-spacing: -0.02em;
  white-space: nowrap;
}

dd small {
  color: var(--text-subtle);
  font-size: 0.55em;
  letter-spacing: 0;
}

.badges,
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 12px;
}

.badge {
  gap: 4px;
  padding: 4px 12px 4px 8px;
  border-radius: 14px;
  background: var(--surface-muted);
  color: var(--text-subtle);
  font-size: 0.8125rem;
  font-weight: 700;
}

.success {
  background: var(--success-surface);
  color: var(--success);
}

.warning {
  background: var(--warning-surface);
  color: var(--warning);
}

.button {
  justify-content: center;
  min-height: 48px;
  padding: 8px 12px;
  border: 0;
  border-radius: 16px;
  background: var(--brand-surface);
  color: var(--brand);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.75;
}

.button:focus-visible {
  outline: 3px solid var(--brand);
  outline-offset: 2px;
}

#language-switch {
  background: none;
}

.actions .button {
  flex: auto;
}

.emergency {
  min-height: 64px;
  border-radius: 20px;
  background: var(--emergency);
  color: var(--on-emergency);
  font-size: 1.1875rem;
}

#copy-status:not(:empty) {
  margin-top: 12px;
  font-weight: 700;
  text-align: center;
}

ol.card {
  padding-block: 4px;
  counter-reset: step;
}

li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 0;
  font-size: 1rem;
  counter-increment: step;
}

li + li {
  border-top: 1px solid var(--outline);
}

li::before {
  content: counter(step);
  flex: 0 0 40px;
  border-radius: 14px;
  background: var(--brand-surface);
  color: var(--brand);
  font-weight: 800;
  line-height: 40px;
  text-align: center;
}

aside {
  display: flex;
  gap: 12px;
  margin-top: 12px;
  padding: 16px;
  border-radius: 22px;
  background: var(--brand-surface);
  color: var(--brand);
}

aside strong {
  display: block;
}

.caption {
  margin: 16px 16px 0;
  text-align: center;
}

footer {
  position: sticky;
  bottom: 0;
  padding: 20px 0 max(16px, env(safe-area-inset-bottom));
  background: linear-gradient(transparent, var(--canvas) 16px);
}

.state-icon {
  width: 88px;
  height: 88px;
  margin: 32px 0 16px;
  padding: 24px;
  border-radius: 50%;
  overflow: visible;
}

#damaged-link-view {
  padding-bottom: 24px;
  text-align: center;
}

h2,
ol {
  text-align: start;
}
