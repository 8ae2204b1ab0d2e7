<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Earshot</title>
  <style>
    @font-face {
      font-family: MaterialIcons-Regular;
      src: url(/preview/icons.ttf);
    }
    body {
      margin: 0;
      overflow: hidden;
    }
    #app {
      display: flex;
      height: 100vh;
    }
    * {
      scrollbar-width: none;
    }
    input,
    textarea {
      outline: none;
    }
    /* As on a phone, an input of several lines grows with its text. */
    textarea {
      field-sizing: content;
    }
    input[type='datetime-local'] {
      color-scheme: light dark;
      padding: 13px;
      border: 1px solid;
      border-radius: 8px;
      font: 16px system-ui;
    }
  </style>
  <div id="app"></div>
  <script type="module" src="/preview/phone.js"></script>
</html>
