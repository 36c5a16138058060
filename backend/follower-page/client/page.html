<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex, nofollow" />
    <meta name="referrer" content="no-referrer" />
    <meta name="format-detection" content="telephone=no" />
    <meta name="description" content="Follow a live position shared with Tarnway. No app or account needed." />
    <title>Live position · Tarnway</title>
    <link rel="icon" href="{{brand-mark.svg}}" />
    <link rel="stylesheet" href="{{styles.css}}" />
    <script defer src="{{main.js}}"></script>
  </head>
  <body data-status="loading">
    <header>
      <h1>Live position</h1>
      <span class="brand"><img src="{{brand-mark.svg}}" alt="" width="24" height="24" />Tarnway</span>
    </header>
    <main>
      <div id="map-area" hidden>
        <div
          id="map"
          role="region"
          aria-label="Map"
          data-url-template="{{tileUrlTemplate}}"
          data-max-zoom="{{tileMaxZoom}}"
        ></div>
        <div class="map-controls">
          <button id="zoom-in" aria-label="Zoom in">
            <svg viewBox="0 0 24 24"><path d="M12 5v14M5 12h14" /></svg>
          </button>
          <button id="zoom-out" aria-label="Zoom out">
            <svg viewBox="0 0 24 24"><path d="M5 12h14" /></svg>
          </button>
          <button id="recenter" aria-label="Center on the position">
            <svg viewBox="0 0 24 24">
              <circle cx="12" cy="12" r="6.5" />
              <path d="M12 2v3.5M12 18.5V22M2 12h3.5M18.5 12H22" />
            </svg>
          </button>
        </div>
        <p class="attribution">{{tileAttribution}}</p>
      </div>
      <section class="panel">
        <img class="illustration" src="{{landscape.svg}}" alt="" width="200" height="200" />
        <div class="summary">
          <h2 id="title">Loading…</h2>
          <span id="badge" role="status" hidden></span>
          <p id="subtitle" hidden></p>
        </div>
        <p id="notice" role="alert" hidden></p>
        <div id="position" hidden>
          <div>
            <span id="coordinates-label"></span>
            <strong id="coordinates"></strong>
          </div>
          <button id="copy">
            <svg viewBox="0 0 24 24" aria-hidden="true">
              <rect x="7" y="7" width="14" height="14" rx="3" />
              <path d="M17 4.5A3 3 0 0 0 14.5 3H6a3 3 0 0 0-3 3v8.5A3 3 0 0 0 4.5 17" />
            </svg>
            <span id="copy-label" aria-live="polite">Copy</span>
          </button>
        </div>
        <p id="note" hidden></p>
        <noscript>Turn on JavaScript to see the position.</noscript>
      </section>
    </main>
  </body>
</html>
