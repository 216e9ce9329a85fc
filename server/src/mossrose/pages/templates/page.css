:root {
  color-scheme: light dark;
  --backdrop: #f6f0fc, #f0e5f8, #f5e0ec, #fbe3da;
  --text-primary: #2e1547;
  --text-secondary: #5b4573;
  --primary: #a32b5c;
  --on-primary: #ffffff;
  --danger: #b3261e;
  --surface: rgb(255 255 255 / 82%);
  --border: rgb(46 21 71 / 9%);
}

@media (prefers-color-scheme: dark) {
  :root {
    --backdrop: #0a0822, #150d3a, #28134f, #3f1b57;
    --text-primary: #fbf7ff;
    --text-secondary: #cfc5e4;
    --primary: #ffa3bd;
    --on-primary: #33101f;
    --danger: #ff9c94;
    --surface: rgb(255 255 255 / 7.5%);
    --border: rgb(255 255 255 / 13%);
  }
}

html { min-height: 100%; background: linear-gradient(var(--backdrop)); }
body { max-width: 40rem; margin: auto; padding: 2rem 1.25rem; color: var(--text-secondary); font: 1rem/1.55 system-ui, sans-serif; }
header { color: var(--primary); font-size: 0.8rem; font-weight: 600; letter-spacing: 0.1em; text-transform: uppercase; }
h1, h2, .summary { color: var(--text-primary); font-family: Georgia, serif; font-weight: 400; }
h1 { margin: 0.25rem 0 1.25rem; font-size: 2.1rem; line-height: 1.2; }
h2 { margin: 2rem 0 0.5rem; font-size: 1.35rem; }
a { color: var(--primary); }
footer { margin-top: 2.5rem; border-top: 1px solid var(--border); }
nav { display: flex; flex-wrap: wrap; gap: 0.75rem 1.5rem; }
form { display: grid; gap: 0.75rem; }
input, button { font: inherit; accent-color: var(--primary); }
input[type="text"] { min-width: 0; padding: 0.8rem 1rem; border: 1px solid var(--text-secondary); border-radius: 1rem; background: none; color: var(--text-primary); }
button { padding: 0.85rem; border: 0; border-radius: 2rem; background: var(--primary); color: var(--on-primary); font-weight: 600; cursor: pointer; }
.card { padding: 1rem; border: 1px solid var(--border); border-radius: 1.25rem; background: var(--surface); }
.summary { font-size: 1.1rem; font-style: italic; }
.error { margin: 0; color: var(--danger); }
