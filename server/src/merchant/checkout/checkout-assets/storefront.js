// Creates an order for the typed amount, then opens its checkout page.

const form = document.querySelector('form');
const submitButton = form.querySelector('button');
const { language, offlineText } = form.dataset;

function showError(message) {
  document.getElementById('error').textContent = message;
  form.elements.amount.setAttribute('aria-invalid', String(message !== ''));
}

async function createOrder() {
  const response = await fetch(form.action, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(Object.fromEntries(new FormData(form))),
  });
  const reply = await response.json();
  if (response.ok) location.assign(`../pay/${reply.id}?lang=${language}`);
  else showError(language === 'zh' ? reply.messageZh : reply.message);
}

form.addEventListener('input', () => showError(''));
form.addEventListener('submit', async (event) => {
  event.preventDefault();
  submitButton.disabled = true;
  await createOrder().catch(() => showError(offlineText));
  submitButton.disabled = false;
});
submitButton.disabled = false;
