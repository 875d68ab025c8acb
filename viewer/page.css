/* The colours come from lib/theme.ts, by way of scripts/release/buildViewer.ts. */
@import "leaflet/dist/leaflet.css";

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    0.9375rem / 1.45 Inter,
    system-ui,
    sans-serif;
}

main {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
}

h1 {
  font-size: 1.625rem;
  font-weight: 800;
  line-height: 1.25;
  letter-spacing: -0.02em;
}

svg {
  width: 24px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.floating {
  background: var(--card);
  border-radius: 16px;
  box-shadow:
    0 0 0 0.5px var(--outline),
    0 3px 12px rgb(0 0 0 / 16%);
}

header {
  position: fixed;
  top: 16px;
  left: 16px;
  z-index: 1;
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 8px 14px 8px 8px;
  font-weight: 800;
}

header img {
  width: 28px;
}

#trouble {
  position: fixed;
  inset: 68px 16px auto;
  z-index: 1;
  max-width: 420px;
  padding: 12px 14px;
  color: var(--warning);
  font-weight: 600;
}

.message {
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding: 24px;
  text-align: center;
}

.message p {
  max-width: 300px;
  color: var(--muted);
}

.halo {
  display: grid;
  place-items: center;
  width: 72px;
  height: 72px;
  border-radius: 50%;
  background: var(--hairline);
  color: var(--muted);
}

.halo svg {
  width: 36px;
}

.spinner {
  width: 32px;
  height: 32px;
  border: 3px solid var(--hairline);
  border-top-color: var(--accent);
  border-radius: 50%;
  animation: spin 1s linear infinite;
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}

/* The map runs on under the card's rounded corners. */
.stage {
  position: relative;
  flex: 1;
  margin-bottom: -28px;
}

#map {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: var(--fill);
}

small {
  position: absolute;
  bottom: 34px;
  left: 16px;
  padding: 1px 6px;
  border-radius: 6px;
  background: var(--card);
  color: var(--muted);
  font-size: 0.6875rem;
}

nav {
  position: absolute;
  right: 16px;
  bottom: 44px;
  display: grid;
  gap: 12px;
}

nav .floating {
  display: grid;
  place-items: center;
  width: 52px;
  height: 52px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  color: var(--text);
  cursor: pointer;
}

nav :active {
  opacity: 0.65;
}

.pin {
  display: grid;
  place-items: center;
  height: 100%;
  border: 3px solid white;
  border-radius: 50%;
  box-shadow: 0 2px 6px rgb(0 0 0 / 30%);
}

.pin svg {
  width: 18px;
  fill: currentColor;
}

#driver {
  background: var(--accent);
  color: var(--onTone);
}

#driver:not(.has-heading) svg {
  display: none;
}

.is-stale #driver {
  background: var(--muted);
}

#destination {
  background: var(--text);
  color: var(--card);
}

.card {
  position: relative;
  display: grid;
  gap: 4px;
  padding: 20px 24px calc(24px + env(safe-area-inset-bottom));
  border-radius: 28px 28px 0 0;
  background: var(--card);
  box-shadow: 0 -4px 20px rgb(0 0 0 / 14%);
  overflow-wrap: anywhere;
}

#age {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--success);
  font-size: 0.8125rem;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}

#age::before {
  content: "";
  width: 8px;
  height: 8px;
  border-radius: 50%;
  background: currentColor;
}

.is-stale #age {
  color: var(--warning);
}

#detail {
  color: var(--muted);
}
