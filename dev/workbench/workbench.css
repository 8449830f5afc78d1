@import '@fontsource/roboto/latin-400.css';
@import '@fontsource/roboto/latin-500.css';
@import './controls.css';
@import './panels/printer-panel.css';

:root {
  color-scheme: light dark;
  --brand: light-dark(#12439b, #aec6ff);
  --brand-container: light-dark(#e2ebfd, #1d3563);
  --background: light-dark(#dde3eb, #070b10);
  --card: light-dark(#ffffff, #19222c);
  --border: light-dark(#cfd6df, #2b3744);
  --bezel: light-dark(#14202b, #364453);
  --text: light-dark(#14202b, #e7edf4);
  --secondary-text: light-dark(#4d5b69, #a7b4c2);
  --problem: light-dark(#a8231b, #ffb4ab);
  --phone-height: clamp(600px, 100vh - 96px, 820px);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    14px/1.4 Roboto,
    system-ui,
    sans-serif;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
  padding: 11px 20px;
  border-bottom: 1px solid var(--border);
  background: var(--card);

  h1 {
    font-size: 17px;
    font-weight: 500;
  }

  p {
    flex: 1 1 320px;
    color: var(--secondary-text);
  }

  a {
    padding: 8px 10px;
    border-radius: 8px;
    color: var(--brand);
    font-weight: 500;
    text-decoration: none;
  }

  a:hover {
    background: var(--brand-container);
  }
}

.logo {
  display: grid;
  padding: 7px;
  border-radius: 10px;
  background: var(--brand);
  color: var(--card);
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 24px;
  padding: 18px 12px;
}

.station {
  display: flex;
  gap: 14px;
  height: var(--phone-height);
}

.panels {
  display: flex;
  flex-direction: column;
  gap: 10px;
  width: clamp(200px, 50vw - 430px, 290px);
  overflow-y: auto;
  scrollbar-width: thin;

  h2 {
    padding: 4px 4px 0;
    font-size: 20px;
    font-weight: 500;
  }
}

.phone {
  padding: 9px;
  border-radius: 30px;
  background: var(--bezel);
  box-shadow: 0 16px 32px -12px rgb(20 32 43 / 45%);

  iframe {
    display: block;
    width: 360px;
    height: 100%;
    border: 0;
    border-radius: 21px;
  }
}

/* Side by side, the phones are adjacent and the panels are on the outside. */
@media (min-width: 1250px) {
  .station:last-child {
    flex-direction: row-reverse;
  }
}

/* Without room for that, the panels go below their phone. */
@media (max-width: 1249px) {
  .station {
    flex-direction: column-reverse;
    justify-content: start;
    height: auto;
  }

  .panels {
    width: 378px;
  }

  .phone {
    height: var(--phone-height);
  }
}
