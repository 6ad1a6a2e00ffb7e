:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

/* A page cannot set env(safe-area-inset-*), so this overrides the element that measures them. */
body > div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* A phone's scroll indicators take no width. */
#root:has(.system-bars) * {
  scrollbar-width: none;
}

.system-bars > * {
  position: fixed;
  color: white;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 30px;
  font:
    14px Inter_700Bold,
    sans-serif;
}

.status-bar::before {
  content: attr(data-time);
}

.home-indicator {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

/* Phones this narrow have a home button and no notch. */
@media (max-width: 340px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  .status-bar {
    padding: 0 14px;
    font-size: 12px;
  }

  .home-indicator {
    display: none;
  }
}
