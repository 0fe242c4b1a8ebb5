<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Qamariya dev console</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="console.css" />
    <script type="module" src="console.js"></script>
  </head>
  <body>
    <h1>Qamariya dev console</h1>
    <main>
      <div>
        <section>
          <h2>Test accounts</h2>
          <table>
            <tbody id="accounts"></tbody>
          </table>
        </section>
        <section>
          <h2>Biller</h2>
          <p>
            Its answer to payments and status checks from now on. A number that ends in an odd digit
            has an amount due, one that ends in 4 or 8 has a loan, and one that ends in 404404 does
            not exist.
          </p>
          <button data-biller-outcome="success">Success</button>
          <button data-biller-outcome="failed">Failed</button>
          <button data-biller-outcome="pending">Pending</button>
          <button data-biller-outcome="timeout">Timeout</button>
        </section>
        <section>
          <h2>Partner: Gulf Bridge</h2>
          <p>Sends a signed callback about one of the open remittances that it holds.</p>
          <p><select id="partner-remittances" aria-label="Open remittances"></select></p>
          <button data-partner-status="available">Available</button>
          <button data-partner-status="paid">Paid</button>
          <button data-partner-status="failed">Failed</button>
          <p>
            <button id="partner-inbound">Send 500 SAR to the account with a long history</button>
          </p>
        </section>
        <section>
          <h2>Clock</h2>
          <p id="clock"></p>
          <button data-advance-seconds="60">+1 minute</button>
          <button data-advance-seconds="660">+11 minutes</button>
          <button data-advance-seconds="3600">+1 hour</button>
          <button data-advance-seconds="86400">+1 day</button>
          <button data-advance-seconds="604800">+1 week</button>
        </section>
      </div>
      <section>
        <h2>SMS inbox</h2>
        <table>
          <tbody id="messages"></tbody>
        </table>
      </section>
    </main>
  </body>
</html>
