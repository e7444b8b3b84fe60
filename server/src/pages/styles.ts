/** The app's colour, type, spacing and radius tokens, for both colour schemes. */
export const PAGE_STYLES = `
:root {
  color-scheme: light dark;
  --background: #f4f2ed; --surface: #fff; --text: #1c1c1e; --secondary: #63636a;
  --accent: #0a62d6; --on-accent: #fff; --success: #177a3e; --danger: #c4202f;
  --warning: #ffc24b; --on-warning: #3a2700; --border: #d8d1c0;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #14161f; --surface: #222533; --text: #f2f2f7; --secondary: #a6a8bc;
    --accent: #5aa9ff; --on-accent: #06182e; --success: #4cd97b; --danger: #ff7a80;
    --border: #3d4257;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  display: flex; flex-direction: column; gap: 16px; max-width: 560px; min-height: 100dvh;
  margin: 0 auto; padding: 12px 16px 24px; background: var(--background); color: var(--text);
  font: 400 1rem/1.45 'Be Vietnam Pro', system-ui, sans-serif; overflow-wrap: anywhere;
}
h1 { font-size: 1.75rem; line-height: 1.25; letter-spacing: -0.02em; text-wrap: balance; }
h2 { font-size: 1.25rem; line-height: 1.33; letter-spacing: -0.01em; }
a { color: var(--accent); }
ul, ol { display: grid; gap: 8px; padding-left: 20px; }
:focus-visible { outline: 3px solid var(--accent); outline-offset: 2px; }
header, .row { display: flex; align-items: center; justify-content: space-between; gap: 12px; }
header a, footer a { display: inline-flex; align-items: center; min-height: 44px; text-decoration: none; }
header a { font-weight: 600; }
main { flex: 1; display: flex; flex-direction: column; gap: 16px; }
footer { display: flex; flex-wrap: wrap; justify-content: center; gap: 0 24px; font-size: 0.8125rem; }
footer a { color: var(--secondary); }
form, .stack, .card { display: flex; flex-direction: column; gap: 12px; }
.wordmark { display: flex; align-items: center; gap: 8px; font-size: 1.3125rem; font-weight: 700; letter-spacing: -0.02em; }
.wordmark svg { color: var(--accent); }
.card { padding: 24px 20px; border-radius: 22px; background: var(--surface); box-shadow: 0 8px 28px rgb(0 0 0 / 6%); }
.secondary { color: var(--secondary); }
.caption { color: var(--secondary); font-size: 0.8125rem; }
.user-text { white-space: pre-line; }
.photo { width: 100%; aspect-ratio: 4 / 3; border-radius: 16px; object-fit: cover; }
.badge {
  --tint: var(--accent); align-self: flex-start; padding: 4px 12px; border-radius: 99px;
  background: color-mix(in srgb, var(--tint) 12%, var(--surface)); color: var(--tint);
  font-size: 0.8125rem; font-weight: 600;
}
.notice {
  --tint: var(--accent); padding: 12px 16px; border-radius: 16px; font-weight: 600;
  background: color-mix(in srgb, var(--tint) 10%, var(--surface)); color: var(--tint);
}
.success { --tint: var(--success); }
.danger { --tint: var(--danger); }
.warning { background: var(--warning); color: var(--on-warning); }
.code {
  padding: 16px 8px; border-radius: 16px; background: var(--background); text-align: center;
  font: 700 1.75rem/1.3 ui-monospace, monospace; letter-spacing: 0.18em; user-select: all;
}
.button {
  display: flex; align-items: center; justify-content: center; width: 100%; min-height: 52px;
  padding: 8px 16px; border: 0; border-radius: 16px; background: var(--accent);
  color: var(--on-accent); font: inherit; font-weight: 600; text-align: center;
  text-decoration: none; cursor: pointer;
}
.button:active { transform: scale(0.98); }
.button.secondary { background: color-mix(in srgb, var(--accent) 12%, var(--surface)); color: var(--accent); }
.button.danger { background: var(--danger); }
.field { display: grid; gap: 4px; font-weight: 600; }
.field input {
  width: 100%; min-height: 52px; padding: 0 16px; border: 1px solid var(--secondary);
  border-radius: 16px; background: var(--surface); color: inherit; font: inherit; font-weight: 400;
}
.field input[aria-invalid='true'] { border: 2px solid var(--danger); }
.field-error { color: var(--danger); font-size: 0.8125rem; }
.checkbox { display: flex; align-items: center; gap: 12px; min-height: 44px; }
.checkbox input { flex: none; width: 22px; height: 22px; accent-color: var(--accent); }
`;
