export const TRACKING_STYLE = `
:root {
  color-scheme: light dark;
  --background: #f3f5f8; --card: #fff; --border: #dfe4ea; --header: #12439b;
  --text: #14202b; --secondary-text: #4d5b69;
  --brand: #12439b; --brand-background: #e2ebfd; --waiting: #6b4700; --waiting-background: #ffefcc;
  --success: #146c37; --success-background: #dcf3e3; --problem: #a8231b; --problem-background: #fde4e1;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f151c; --card: #19222c; --border: #2b3744; --header: #1d3563;
    --text: #e7edf4; --secondary-text: #a7b4c2;
    --brand: #aec6ff; --brand-background: #1d3563; --waiting: #ffd98a; --waiting-background: #43320b;
    --success: #93dfae; --success-background: #143d24; --problem: #ffb4ab; --problem-background: #521c18;
  }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  background: linear-gradient(var(--header), var(--header)) top / 100% 7rem no-repeat var(--background);
  color: var(--text); font: 1rem/1.4 system-ui, Roboto, sans-serif; overflow-wrap: anywhere;
}
header, main { max-width: 32rem; margin: auto; }
header {
  display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between;
  padding: 8px 4px 8px 16px; background: var(--header); color: #fff;
}
header a { margin-left: auto; padding: 13px 12px; color: inherit; }
main { display: grid; gap: 12px; padding: 0 12px 24px; }
section {
  display: grid; gap: 12px; padding: 16px;
  border: 1px solid var(--border); border-radius: 16px; background: var(--card);
}
h1 { font-size: 1.25rem; }
h2 { font-size: 1rem; }
section:first-child h2 { font-size: 1.375rem; line-height: 1.25; }
h1, h2, b, dd, button { font-weight: 600; }
small, dt, label { display: block; color: var(--secondary-text); font-size: .875rem; }
dl { display: grid; grid-template-columns: repeat(auto-fit, minmax(max(7rem, 40%), 1fr)); gap: 12px; }
.summary dl { padding-top: 12px; border-top: 1px solid var(--border); }
.wide { grid-column: 1 / -1; }
.status, li { display: flex; gap: 12px; }
.status { flex-wrap: wrap; align-items: center; }
.status div { flex: 1 1 8rem; }
svg { flex: none; width: 36px; height: 36px; padding: 8px; border-radius: 50%; fill: currentColor; overflow: visible; }
.status svg { width: 56px; height: 56px; padding: 13px; }
li { position: relative; }
li:not(:last-child) { padding-bottom: 16px; }
li:not(:last-child)::before {
  content: ''; position: absolute; top: 36px; bottom: 0; left: 17px; border-left: 2px solid var(--border);
}
.neutral { color: var(--secondary-text); background: var(--border); }
.brand { color: var(--brand); background: var(--brand-background); }
.waiting { color: var(--waiting); background: var(--waiting-background); }
.success { color: var(--success); background: var(--success-background); }
.problem { color: var(--problem); background: var(--problem-background); }
.banner { padding: 12px; border-radius: 8px; }
.banner b { display: block; }
img { display: block; width: 100%; max-height: 28rem; object-fit: contain; border-radius: 8px; background: var(--background); }
form { display: grid; gap: 8px; }
input, button { width: 100%; min-height: 52px; padding: 0 14px; font: inherit; }
input {
  border: 1px solid var(--secondary-text); border-radius: 8px;
  background: none; color: inherit; text-transform: uppercase;
}
button { margin-top: 4px; border: 0; border-radius: 14px; background: var(--brand); color: var(--card); cursor: pointer; }
button:active, a:active { opacity: .7; }
`;
