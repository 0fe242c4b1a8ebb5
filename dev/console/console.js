const REFRESH_INTERVAL_MS = 1500;

async function requestJson(path, body) {
  const options = body && {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  };
  const response = await fetch(`/dev/${path}`, options);
  return response.json();
}

function renderRows(elementId, rows) {
  const tableBody = document.getElementById(elementId);
  // Re-rendering unchanged rows would clear the user's text selection.
  if (tableBody.dataset.rendered === JSON.stringify(rows)) return;
  tableBody.dataset.rendered = JSON.stringify(rows);

  tableBody.replaceChildren();
  for (const cells of rows) {
    const row = tableBody.insertRow();
    for (const textContent of cells) Object.assign(row.insertCell(), { textContent, dir: 'auto' });
  }
}

async function refreshBiller() {
  const { outcome } = await requestJson('biller');
  for (const button of document.querySelectorAll('[data-biller-outcome]')) {
    button.ariaPressed = String(button.dataset.billerOutcome === outcome);
  }
}

async function refreshPage() {
  await refreshBiller();
  const [messages, clock] = await Promise.all([requestJson('sms'), requestJson('clock')]);
  renderRows(
    'messages',
    messages.items.slice(0, 15).map(({ phone, text }) => [phone, text])
  );
  document.getElementById('clock').textContent =
    `${new Date(clock.now).toLocaleString('en-GB', { timeZone: 'Asia/Aden' })} in Aden`;
}

for (const button of document.querySelectorAll('[data-advance-seconds]')) {
  button.addEventListener('click', async () => {
    await requestJson('clock', { advanceSeconds: Number(button.dataset.advanceSeconds) });
    await refreshPage();
  });
}

for (const button of document.querySelectorAll('[data-biller-outcome]')) {
  button.addEventListener('click', async () => {
    await requestJson('biller', { outcome: button.dataset.billerOutcome });
    await refreshBiller();
  });
}

const accounts = await requestJson('accounts');
renderRows(
  'accounts',
  accounts.items.map(({ phone, description, fullName, pin }) => [
    phone,
    description,
    fullName,
    `PIN\u00a0${pin}`,
  ])
);
await refreshPage();
setInterval(refreshPage, REFRESH_INTERVAL_MS);
