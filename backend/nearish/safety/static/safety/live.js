// Keeps the page current. The server renders every state; this script only swaps in what changed.

const POLL_INTERVAL_MS = 5000;
const REQUEST_TIMEOUT_MS = 10000;

const main = document.querySelector('main');
let renderedAt = Date.now();

async function fetchResponse(url) {
  const response = await fetch(url, {
    signal: AbortSignal.timeout?.(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`Unexpected status ${response.status}`);
  }
  return response;
}

// Mirrors `format_duration` on the server, which renders the first value.
function formatDuration(seconds) {
  const minutes = Math.floor(seconds / 60);
  if (minutes === 0) {
    return `${seconds} s`;
  }
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h`;
}

function renderTimes() {
  const age = main.querySelector('[data-age-seconds]');
  if (age) {
    const elapsedSeconds = Math.max(
      0,
      Math.floor((Date.now() - renderedAt) / 1000),
    );
    age.textContent = `${formatDuration(Number(age.dataset.ageSeconds) + elapsedSeconds)} ago`;
  }
  // Only the browser knows the contact's time zone.
  const expiry = main.querySelector('time');
  if (expiry) {
    const time = new Date(expiry.dateTime).toLocaleTimeString([], {
      timeStyle: 'short',
    });
    expiry.textContent = `Live until ${time}`;
  }
}

// An unchanged region is left alone, so focus, selection and screen readers are not disturbed.
async function renderPage() {
  const html = await (await fetchResponse(window.location.pathname)).text();
  const page = new DOMParser().parseFromString(html, 'text/html');
  for (const region of page.querySelectorAll('[data-region]')) {
    const current = document.getElementById(region.id);
    if (!current.isEqualNode(region)) {
      current.className = region.className;
      current.hidden = region.hidden;
      current.replaceChildren(...region.childNodes);
    }
  }
  Object.assign(main.dataset, page.querySelector('main').dataset);
  renderedAt = Date.now();
}

function isRendered({ state, kind, location }) {
  const { dataset } = main;
  const recordedAt = location
    ? String(Math.floor(Date.parse(location.recordedAt) / 1000))
    : '';
  return (
    dataset.state === state &&
    dataset.kind === (kind ?? '') &&
    dataset.recordedAt === recordedAt
  );
}

function showConnectionState(isConnected) {
  document.getElementById('offline').hidden = isConnected;
  // Without a connection, the page cannot know that the position is still live.
  document.getElementById('status').hidden = !isConnected;
}

async function pollShare() {
  try {
    if (!document.hidden) {
      const response = await fetchResponse(
        `${window.location.pathname}/location`,
      );
      if (!isRendered(await response.json())) {
        await renderPage();
      }
      showConnectionState(true);
    }
  } catch {
    showConnectionState(false);
  }
  renderTimes();
  // An ended share without a position never changes again.
  if (main.dataset.state !== 'ended' || main.dataset.recordedAt) {
    setTimeout(pollShare, POLL_INTERVAL_MS);
  }
}

renderTimes();
setInterval(renderTimes, 1000);
setTimeout(pollShare, POLL_INTERVAL_MS);
