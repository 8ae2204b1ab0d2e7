<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Earshot preview</title>
  <link rel="icon" href="data:," />
  <style>
    body {
      display: flex;
      flex-wrap: wrap;
      gap: 24px;
      margin: 16px;
      background: gainsboro;
      font: 14px/1.6 system-ui;
    }
    section {
      width: min-content;
    }
    aside {
      width: 260px;
    }
    h2 {
      margin: 8px 0 4px;
      font-size: 14px;
    }
    iframe {
      display: block;
      width: 390px;
      height: 780px;
      margin: 8px 0;
      border: 0;
      background: white;
    }
    label {
      white-space: nowrap;
    }
    #anchors label,
    .tray button {
      display: block;
      white-space: normal;
    }
    output {
      display: block;
      max-height: 4.5em;
      overflow: auto;
      overflow-wrap: anywhere;
    }
  </style>
  <template id="phone">
    <section>
      <h2></h2>
      <div class="controls"></div>
      <iframe src="/preview/phone"></iframe>
      <div class="tray"></div>
      <output></output>
    </section>
  </template>
  <aside>
    <h2>Test logins</h2>
    <div id="logins"></div>
    <h2>In the room</h2>
    Simulated people who answer. Choose the tags co-founder and ai to match
    them.
    <div id="crowd"></div>
    <h2>Beacons</h2>
    <div id="anchors"></div>
    <h2>Clock</h2>
    <output id="time"></output>
    <div id="clock"></div>
  </aside>
  <script type="module" src="/preview/room.js"></script>
</html>
