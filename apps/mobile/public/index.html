<!doctype html>
<html lang="ar">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <title>قمرية · Qamariya</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }

      /* Visible while the scripts download. The app's opaque background then covers it. */
      #splash {
        position: fixed;
        inset: 0;
        z-index: -1;
        display: flex;
        flex-direction: column;
        align-items: center;
        justify-content: center;
        gap: 32px;
        background: #06302a;
        color: #ffffff;
        font-family: sans-serif;
        text-align: center;
      }
      #splash-progress {
        width: 96px;
        height: 4px;
        border-radius: 2px;
        background: linear-gradient(#f5b32e, #f5b32e) center / 90% 100% no-repeat #0a5548;
        animation: splash-progress 20s ease-out;
      }
      @keyframes splash-progress {
        from {
          background-size: 5% 100%;
        }
      }
      @media (prefers-reduced-motion: reduce) {
        #splash-progress {
          display: none;
        }
      }
      #root:has([role='button']) + #splash {
        display: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash">
      <svg
        aria-hidden="true"
        viewBox="0 0 120 63"
        width="144"
        stroke-width="2.5"
        stroke-linejoin="round">
        <path
          d="M32.00 60.00L3.00 60.00A57 57 0 0 1 12.19 28.97L35.71 46.06A28 28 0 0 0 32.00 60.00Z"
          fill="#1FA385"
          stroke="#1FA385" />
        <path
          d="M39.24 41.21L15.71 24.12A57 57 0 0 1 39.56 6.79L48.54 34.45A28 28 0 0 0 39.24 41.21Z"
          fill="#2F83D6"
          stroke="#2F83D6" />
        <path
          d="M54.25 32.60L45.26 4.94A57 57 0 0 1 74.74 4.94L65.75 32.60A28 28 0 0 0 54.25 32.60Z"
          fill="#E0525A"
          stroke="#E0525A" />
        <path
          d="M71.46 34.45L80.44 6.79A57 57 0 0 1 104.29 24.12L80.76 41.21A28 28 0 0 0 71.46 34.45Z"
          fill="#2F83D6"
          stroke="#2F83D6" />
        <path
          d="M84.29 46.06L107.81 28.97A57 57 0 0 1 117.00 60.00L88.00 60.00A28 28 0 0 0 84.29 46.06Z"
          fill="#1FA385"
          stroke="#1FA385" />
        <path d="M38 60A22 22 0 0 1 82 60Z" fill="#F5B32E" stroke="#F5B32E" />
      </svg>
      <div id="splash-progress"></div>
      <noscript>
        <p dir="rtl">فعّل JavaScript في المتصفح لاستخدام قمرية.</p>
        <p lang="en">Turn on JavaScript in your browser to use Qamariya.</p>
      </noscript>
    </div>
  </body>
</html>
