// The server renders every state of the order. This script polls for changes, swaps in the new
// markup, and runs the countdown and the copy buttons.

const POLL_INTERVAL_MS = 2000;
const REQUEST_TIMEOUT_MS = 10_000;
const COUNTDOWN_INTERVAL_MS = 250;
const COPIED_DURATION_MS = 1500;

const getOrderElement = () => document.getElementById('order');

/** On the monotonic clock, so the device's date and time do not matter. */
let deadline = performance.now() + Number(getOrderElement().dataset.remainingMs);

function renderCountdown() {
  const countdown = document.getElementById('countdown');
  if (!countdown) return;
  const seconds = Math.max(0, Math.ceil((deadline - performance.now()) / 1000));
  countdown.textContent = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

async function fetchResponse(url) {
  const response = await fetch(url, { signal: AbortSignal.timeout?.(REQUEST_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
  return response;
}

async function reloadOrderMarkup() {
  const markup = await (await fetchResponse(location.href)).text();
  const page = new DOMParser().parseFromString(markup, 'text/html');
  getOrderElement().replaceWith(page.getElementById('order'));
  const announcement = document.getElementById('announcement');
  announcement.textContent = document.getElementById('status').textContent;
  renderCountdown();
}

async function syncOrder() {
  const rendered = getOrderElement().dataset;
  const response = await fetchResponse(`../checkouts/${rendered.id}`);
  const order = await response.json();
  const serverTime = Number(response.headers.get('x-server-time'));
  deadline = performance.now() + Date.parse(order.expiresAt) - serverTime;
  const hasChanged = ['status', 'received', 'pending'].some((key) => order[key] !== rendered[key]);
  if (hasChanged) await reloadOrderMarkup();
}

async function pollOrder() {
  if (['paid', 'expired'].includes(getOrderElement().dataset.status)) return;
  const offlineNotice = document.getElementById('offline');
  try {
    await syncOrder();
    offlineNotice.hidden = true;
  } catch {
    offlineNotice.hidden = false;
  }
  setTimeout(pollOrder, POLL_INTERVAL_MS);
}

async function copyValue(button) {
  try {
    await navigator.clipboard.writeText(button.dataset.copy);
  } catch {
    // Some in-app browsers deny clipboard access; select the value for a manual copy.
    getSelection().selectAllChildren(button.parentElement.querySelector('strong'));
    return;
  }
  button.textContent = button.dataset.copiedText;
  setTimeout(() => {
    button.textContent = button.dataset.idleText;
  }, COPIED_DURATION_MS);
}

document.addEventListener('click', ({ target }) => {
  const button = target.closest('[data-copy]');
  if (button) copyValue(button);
});
renderCountdown();
setInterval(renderCountdown, COUNTDOWN_INTERVAL_MS);
setTimeout(pollOrder, POLL_INTERVAL_MS);
