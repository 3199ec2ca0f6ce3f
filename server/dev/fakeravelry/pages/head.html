<meta charset="utf-8" />
<meta name="viewport" content="width=device-width, initial-scale=1" />
<style>
  :root {
    color-scheme: light dark;
  }
  body {
    margin: 0;
    background: light-dark(#f6f4f1, #1b1a19);
    color: light-dark(#262322, #f1eeea);
    font:
      16px/1.45 system-ui,
      sans-serif;
  }
  main {
    max-width: 400px;
    margin: 0 auto;
    padding: 16px 20px;
  }
  h1 {
    margin: 6px 0 16px;
    font-size: 25px;
    line-height: 1.2;
  }
  ul {
    margin: 0 0 24px;
    padding: 14px 16px 14px 36px;
    border-radius: 14px;
    background: light-dark(#fff, #2a2826);
  }
  li {
    padding: 3px 0;
  }
  a {
    color: light-dark(#17665c, #7fd1c4);
  }
  button {
    width: 100%;
    min-height: 48px;
    border: 0;
    border-radius: 24px;
    background: #17665c;
    color: #fff;
    font: inherit;
    font-weight: 600;
  }
  button:active {
    opacity: 0.8;
  }
  .secondary {
    border: 1px solid #8a847e;
    background: none;
    color: inherit;
  }
  .caption {
    margin: 4px 0 16px;
    color: light-dark(#655f5a, #b5afa8);
    font-size: 13px;
  }
  form .caption {
    text-align: center;
  }
</style>
