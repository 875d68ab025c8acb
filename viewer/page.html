<!doctype html>
<html lang="en-ZA">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>A shared drive · Ompad</title>
    <link rel="icon" href="{{logo}}" />
    {{style}}
  </head>
  <body>
    <header class="floating"><img src="{{logo}}" alt="" />Ompad</header>
    <p id="trouble" class="floating" role="alert" hidden>Can't reach Ompad. Trying again…</p>

    <main id="loading" class="message">
      <div class="spinner"></div>
      <p>Finding the driver…</p>
      <noscript>This page needs JavaScript.</noscript>
    </main>

    <main id="live" hidden>
      <div class="stage">
        <div id="map" aria-label="Map"></div>
        <small>{{credit}}</small>
        <nav>
          <button id="whole-trip" class="floating" aria-label="Show the whole trip">
            <svg viewBox="0 0 24 24"><path d="M4 9V4h5M15 4h5v5M20 15v5h-5M9 20H4v-5" /></svg>
          </button>
          <button id="follow" class="floating" aria-label="Follow the driver">
            <svg viewBox="0 0 24 24">
              <circle cx="12" cy="12" r="7" />
              <circle cx="12" cy="12" r="1.5" />
              <path d="M12 2v3M12 19v3M2 12h3M19 12h3" />
            </svg>
          </button>
        </nav>
      </div>
      <section class="card">
        <p id="age"></p>
        <h1 id="headline"></h1>
        <p id="detail"></p>
      </section>
      <div hidden>
        <div id="driver" class="pin" role="img" aria-label="Driver">
          <svg viewBox="0 0 24 24"><path d="M12 3l7 16l-7-4l-7 4z" /></svg>
        </div>
        <div id="destination" class="pin" role="img" aria-label="Destination">
          <svg viewBox="0 0 24 24"><path d="M7 20V5h11l-3 4l3 4H7" /></svg>
        </div>
      </div>
    </main>

    <main id="ended" class="message" role="status" hidden>
      <div class="halo">
        <svg viewBox="0 0 24 24">
          <rect x="5" y="11" width="14" height="10" rx="2" />
          <path d="M8 11V7a4 4 0 0 1 8 0v4" />
        </svg>
      </div>
      <h1>Sharing ended</h1>
      <p>To follow another drive, ask the driver for a new link.</p>
    </main>
    {{script}}
  </body>
</html>
