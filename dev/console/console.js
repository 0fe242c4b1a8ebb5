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

const remittanceSelect = document.getElementById('partner-remittances');
const partnerStatusButtons = document.querySelectorAll('[data-partner-status]');

async function refreshPartner() {
  const { items } = await requestJson('partner/remittances');
  if (remittanceSelect.dataset.rendered === JSON.stringify(items)) return;
  remittanceSelect.dataset.rendered = JSON.stringify(items);

  const selectedId = remittanceSelect.value;
  remittanceSelect.replaceChildren(
    ...items.map(
      ({ id, description, status }) =>
        new Option(`${description}: ${status}`, id, false, id === selectedId)
    )
  );
  for (const control of [remittanceSelect, ...partnerStatusButtons])
    control.disabled = items.length === 0;
}

async function refreshPage() {
  await refreshPartner();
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

for (const button of partnerStatusButtons) {
  button.addEventListener('click', async () => {
    await requestJson(`partner/remittances/${remittanceSelect.value}`, {
      status: button.dataset.partnerStatus,
    });
    await refreshPartner();
  });
}
document
  .getElementById('partner-inbound')
  .addEventListener('click', () => requestJson('partner/inbound', {}));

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
