<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Twomorrow in development</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev/page.css" />
    <script type="module" src="/dev/page.js"></script>
  </head>
  <body>
    <aside>
      <h1>Twomorrow</h1>
      <p id="clock"></p>
      <button id="tomorrow" type="button">Go to tomorrow</button>
      <button id="new-user" type="button">Start as someone new</button>
      <button id="demo-couple" type="button" hidden>
        Back to the demo couple
      </button>
      <p>The first load takes about half a minute while the app is bundled.</p>
      <h2>Mailbox</h2>
      <ul id="mailbox" aria-live="polite"></ul>
    </aside>
    <main>
      <iframe
        title="Left phone"
        allow="camera; microphone; geolocation; clipboard-write; autoplay"
      ></iframe>
      <iframe
        title="Right phone"
        allow="camera; microphone; geolocation; clipboard-write; autoplay"
      ></iframe>
    </main>
  </body>
</html>
