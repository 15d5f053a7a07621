:root {
  color-scheme: light dark;
  --background: #f4f4fb;
  --surface: #ffffff;
  --surface-raised: #ebebf8;
  --text: #15162e;
  --text-secondary: #585c80;
  --primary: #5b47e6;
  --primary-text: #4f3bd6;
  --success: #08744f;
  --warning: #8a5a00;
  --danger: #d6264a;
  --on-fill: #ffffff;
  --backdrop: #e5e5f3;
  --border: rgb(79 59 214 / 16%);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #090a1b;
    --surface: #13152c;
    --surface-raised: #1d2040;
    --text: #f5f5ff;
    --text-secondary: #a9add3;
    --primary: #6552f0;
    --primary-text: #b3a8ff;
    --success: #4adea8;
    --warning: #fbc552;
    --backdrop: #1b1e42;
    --border: rgb(179 168 255 / 16%);
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.375 system-ui,
    Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  --accent: var(--primary);
  display: flex;
  flex-direction: column;
  max-width: 30rem;
  min-height: 100svh;
  margin: auto;
}

main[data-kind='panic'] {
  --accent: var(--danger);
}

.icon {
  flex: none;
  width: 1.2em;
  height: 1.2em;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

header {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 12px 16px;
}

header strong {
  flex: none;
  margin-right: auto;
}

.pill {
  position: relative;
  display: inline-flex;
  align-items: center;
  gap: 6px;
  padding: 4px 10px;
  border-radius: 999px;
  background: var(--surface-raised);
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 700;
}

.status::before {
  content: '';
  flex: none;
  width: 7px;
  height: 7px;
  border-radius: 50%;
  background: currentcolor;
}

[data-state='live'] .status {
  color: var(--success);
}

[data-state='stale'] .status,
[data-state='stale'] [data-age-seconds],
.notice {
  color: var(--warning);
}

.kind {
  background: var(--accent);
  color: var(--on-fill);
}

.map {
  position: relative;
  display: grid;
  flex: 1;
  min-height: 10rem;
  place-items: center;
  overflow: hidden;
  background: repeating-radial-gradient(
      circle,
      transparent 0 55px,
      var(--border) 55px 56px
    )
    var(--backdrop);
}

/* The image keeps its aspect ratio, so the Mapbox attribution in its corners is never cropped. */
.map.with-image {
  flex: none;
  aspect-ratio: 4 / 3;
}

.map picture,
.map img,
.accuracy {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.accuracy {
  fill: var(--accent);
  fill-opacity: 0.16;
  stroke: var(--accent);
}

.marker {
  position: relative;
  width: 26px;
  height: 26px;
  border: 4px solid var(--on-fill);
  border-radius: 50%;
  background: var(--accent);
}

[data-state='live'] .marker::before {
  content: '';
  position: absolute;
  inset: -24px;
  border-radius: 50%;
  background: var(--accent);
  opacity: 0.2;
}

.marker-label {
  position: absolute;
  bottom: calc(50% + 28px);
  max-width: 70%;
  padding: 4px 14px;
  overflow: hidden;
  border-radius: 999px;
  background: var(--text);
  color: var(--background);
  font-size: 0.875rem;
  font-weight: 700;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.disc {
  padding: 22px;
  border: 1px solid var(--border);
  border-radius: 50%;
  background: var(--surface);
  color: var(--primary-text);
  font-size: 1.75rem;
  line-height: 0;
}

.sheet {
  position: relative;
  display: grid;
  gap: 12px;
  margin-top: -24px;
  padding: 20px 16px max(24px, env(safe-area-inset-bottom));
  border-radius: 24px 24px 0 0;
  background: var(--background);
}

.with-image + .sheet {
  margin-top: 0;
}

h1 {
  margin: 6px 0 4px;
  font-size: clamp(1.5rem, 6.6vw, 1.75rem);
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.2;
  text-wrap: balance;
}

p {
  color: var(--text-secondary);
  font-size: 0.9375rem;
}

p + p {
  margin-top: 6px;
}

.card {
  display: flex;
  flex-wrap: wrap;
  padding-top: 10px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
  text-align: center;
}

.card > div {
  flex: 1;
}

.card > div + div {
  border-left: 1px solid var(--border);
}

.card > .position {
  display: flex;
  flex-basis: 100%;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 8px;
  margin-top: 10px;
  padding: 10px 8px;
  border-top: 1px solid var(--border);
  border-left: 0;
}

.position dd {
  user-select: all;
}

dt {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 4px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

dd {
  font-variant-numeric: tabular-nums;
  font-weight: 700;
}

.actions {
  display: grid;
  gap: 8px;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  min-height: 56px;
  padding: 8px 16px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--surface-raised);
  color: var(--text);
  font-weight: 700;
  text-decoration: none;
}

.button.urgent {
  border-color: var(--danger);
  background: var(--danger);
  color: var(--on-fill);
}

.button:active {
  opacity: 0.8;
  scale: 0.98;
}

.button:focus-visible {
  outline: 3px solid var(--primary-text);
  outline-offset: 2px;
}

.notice {
  font-weight: 700;
}

@media (prefers-reduced-motion: no-preference) {
  [data-state='live'] .marker::before {
    animation: pulse 2.4s ease-in-out infinite alternate;
  }
}

@keyframes pulse {
  from {
    scale: 0.6;
  }
}
