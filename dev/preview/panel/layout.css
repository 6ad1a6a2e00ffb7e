/* The color variables are the app's palette, set by PanelPage. */
.panel-page {
  --font-medium: Inter_500Medium, system-ui, sans-serif;
  --font-bold: Inter_700Bold, system-ui, sans-serif;
  --font-extra-bold: Inter_800ExtraBold, system-ui, sans-serif;
  display: flex;
  flex: 1;
  gap: 24px;
  min-width: 0;
  padding: 0 max(24px, 50vw - 800px);
  background: var(--canvas);
  color: var(--textStrong);
  font: 14px/20px var(--font-medium);
}

.panel-page :where(h1, h2, p, ol, fieldset, blockquote) {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.panel-page strong {
  font: 14px/20px var(--font-bold);
}

.panel-page :focus-visible,
.segments label:has(:focus-visible) {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}

.phone-frame {
  position: relative;
  flex: none;
  align-self: center;
  width: 390px;
  height: min(844px, 100vh - 48px);
  overflow: hidden;
  border: 10px solid var(--ink);
  border-radius: 54px;
  /* Covers the light fringe where the corners clip the frame. */
  outline: 2px solid var(--ink);
  outline-offset: -11px;
  box-shadow:
    0 0 0 2px var(--deviceBody),
    0 16px 40px var(--shadow);
}

.phone-frame iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

.panel {
  display: grid;
  flex: 1;
  grid-template: auto minmax(0, 1fr) / minmax(0, 1.7fr) minmax(300px, 1fr);
  gap: 16px 12px;
  min-width: 0;
  padding: 24px 0;
}

.panel-header {
  display: flex;
  flex-wrap: wrap;
  grid-column: 1 / -1;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.panel-header h1 {
  font: 22px/28px var(--font-extra-bold);
  letter-spacing: -0.4px;
}

.control-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(270px, 1fr));
  grid-auto-rows: max-content;
  gap: 12px;
}

.control-columns,
.activity-column {
  overflow-y: auto;
  scrollbar-width: thin;
}

.column {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.card {
  padding: 10px 16px;
  border: 1px solid var(--outline);
  border-radius: 18px;
  background: var(--surface);
}

.card > header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 32px;
}

.card h2 {
  color: var(--textSubtle);
  font: 12px var(--font-bold);
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

.card > p:last-of-type {
  margin-bottom: 4px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 4px 0 6px;
}

.hint {
  color: var(--textSubtle);
  font-size: 13px;
  line-height: 18px;
}

.panel [role='alert'] {
  width: 100%;
  color: var(--critical);
  font-size: 13px;
  line-height: 18px;
}

@media (max-width: 1100px) {
  .panel {
    display: flex;
    flex-direction: column;
    overflow-y: auto;
  }

  .control-columns,
  .activity-column {
    overflow: visible;
  }
}
