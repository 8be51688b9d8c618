<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Door station</title>
    <link rel="stylesheet" href="/pages/station.css" />
    <script defer src="/pages/station.js"></script>
  </head>
  <body>
    <header>
      <h1 id="door"></h1>
      <button id="language" class="quiet" data-en="中文" data-zh="English"></button>
    </header>
    <main>
      <p id="notice" role="status"></p>

      <form id="pairing" hidden>
        <p
          data-en="In the app, open Manage → Door stations and add this tablet to get its code."
          data-zh="请在应用中打开“管理 → 门口机”，添加此平板以获取配对码。"
        ></p>
        <label for="code" data-en="Pairing code" data-zh="配对码"></label>
        <input id="code" inputmode="numeric" autocomplete="off" maxlength="20" required />
        <button data-en="Pair" data-zh="配对"></button>
      </form>

      <form id="dialling" hidden>
        <label for="building" data-en="Building" data-zh="楼栋"></label>
        <select id="building" required></select>
        <label for="number" data-en="Home number" data-zh="房号"></label>
        <input id="number" autocomplete="off" maxlength="20" required />
        <div id="keys"></div>
        <button data-en="Call" data-zh="呼叫"></button>
      </form>

      <section id="calling" hidden>
        <div id="picture"></div>
        <button id="hang-up" class="danger" data-en="Hang up" data-zh="挂断"></button>
      </section>

      <button id="gatehouse" class="tonal" data-en="Call the gatehouse" data-zh="呼叫门卫" hidden></button>
      <button id="again" class="quiet" data-en="Call another home" data-zh="呼叫其他住户" hidden></button>
    </main>
  </body>
</html>
