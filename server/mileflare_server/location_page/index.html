<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <!-- iOS would turn the coordinates into phone links. -->
    <meta name="format-detection" content="telephone=no" />
    <meta name="robots" content="noindex" />
    <title>Driver’s location · Mileflare</title>
    <link rel="icon" href="l/logo.svg" />
    <link rel="stylesheet" href="l/theme.css" />
    <link rel="stylesheet" href="l/page.css" />
    <script type="module" src="l/page.js"></script>
  </head>
  <body>
    <header>
      <span class="brand"><img src="l/logo.svg" alt="" width="36" height="36" />Mileflare</span>
      <button id="language-switch" class="button" type="button"></button>
    </header>

    <noscript>
      <p class="lead">
        This page needs JavaScript. The alert’s first text message has the location too.
      </p>
      <p class="lead" lang="es">
        Esta página necesita JavaScript. El primer mensaje de la alerta también tiene la ubicación.
      </p>
    </noscript>

    <main id="location-view" hidden>
      <h1 data-text="title"></h1>
      <p class="lead" data-text="instruction"></p>

      <h2 data-text="locationHeading"></h2>
      <section class="card">
        <dl>
          <dt data-text="latitudeLabel"></dt>
          <dd><span data-value="lat"></span> <small data-value="latDirection"></small></dd>
          <dt data-text="longitudeLabel"></dt>
          <dd><span data-value="lon"></span> <small data-value="lonDirection"></small></dd>
        </dl>
        <p class="badges">
          <span id="accuracy-badge" class="badge success">
            <svg viewBox="0 0 24 24" aria-hidden="true">
              <circle cx="12" cy="12" r="9" />
              <path d="M12 3v4m0 10v4m-9-9h4m10 0h4" />
            </svg>
            <span data-text="accuracy"></span>
          </span>
          <span id="time-badge" class="badge">
            <svg viewBox="0 0 24 24" aria-hidden="true">
              <circle cx="12" cy="12" r="9" />
              <path d="M12 7v5l3 2" />
            </svg>
            <span data-text="time"></span>
          </span>
        </p>
        <div class="actions">
          <a id="maps-link" class="button">
            <svg viewBox="0 0 24 24" aria-hidden="true">
              <path d="M12 22s8-6 8-12a8 8 0 0 0-16 0c0 6 8 12 8 12z" />
              <circle cx="12" cy="10" r="3" />
            </svg>
            <span data-text="openMaps"></span>
          </a>
          <button id="copy-button" class="button" type="button">
            <svg viewBox="0 0 24 24" aria-hidden="true">
              <rect x="8" y="8" width="13" height="13" rx="3" />
              <path d="M3 15V6a3 3 0 0 1 3-3h9" />
            </svg>
            <span data-text="copy"></span>
          </button>
        </div>
        <p id="copy-status" role="status"></p>
      </section>

      <h2 data-text="scriptHeading"></h2>
      <ol class="card">
        <li data-text="scriptSituation"></li>
        <li data-text="scriptLocation"></li>
        <li data-text="scriptDriver"></li>
      </ol>

      <aside>
        <svg viewBox="0 0 24 24" aria-hidden="true">
          <circle cx="12" cy="12" r="9" />
          <path d="M12 8v.1m0 3.9v4" />
        </svg>
        <p><strong data-text="distanceHeading"></strong><span data-text="distanceNote"></span></p>
      </aside>
      <p class="caption" data-text="privacyNote"></p>

      <footer>
        <a id="call-link" class="button emergency">
          <svg viewBox="0 0 24 24" aria-hidden="true">
            <path
              d="M5 3h3l2 5-2 2a13 13 0 0 0 6 6l2-2 5 2v3a2 2 0 0 1-2 2A17 17 0 0 1 3 5a2 2 0 0 1 2-2zm10 0a7 7 0 0 1 6 6m-6-2a3 3 0 0 1 2 2"
            />
          </svg>
          <span data-text="call"></span>
        </a>
      </footer>
    </main>

    <main id="damaged-link-view" hidden>
      <svg class="state-icon warning" viewBox="0 0 24 24" aria-hidden="true">
        <path d="M12 3 2 20h20zm0 7v3m0 3.5v.1" />
      </svg>
      <h1 data-text="damagedTitle"></h1>
      <p class="lead" data-text="damagedExplanation"></p>
      <h2 data-text="damagedHeading"></h2>
      <ol class="card">
        <li data-text="damagedReadText"></li>
        <li data-text="damagedCallDriver"></li>
        <li data-text="damagedCallEmergency"></li>
      </ol>
    </main>
  </body>
</html>
