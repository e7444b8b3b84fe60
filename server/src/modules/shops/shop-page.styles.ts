/** Extends `PAGE_STYLES`. The offer has the colours of a Wallet ticket, in both colour schemes. */
export const SHOP_STYLES = `
.offer { gap: 4px; padding: 20px; background: linear-gradient(135deg, #a04a10, #55250c); color: #fff; }
.offer h1 { font-size: 1rem; letter-spacing: 0; }
.offer strong { margin-bottom: 4px; font-size: 1.375rem; line-height: 1.3; }
.offer .caption { color: inherit; }
.field .code-input {
  font: 700 1.5rem ui-monospace, monospace; letter-spacing: 0.18em; text-align: center;
  text-transform: uppercase;
}
.code-input:focus-visible { outline-width: 2px; outline-offset: -2px; }
.code-input[aria-invalid='true']:focus-visible { outline-color: var(--danger); }
.result { display: flex; align-items: center; gap: 12px; }
.result svg { flex: none; color: var(--tint); }
.result h2 { color: var(--tint); }
.result p { font-size: 0.875rem; }
.total { flex: 1; text-align: center; }
.total dd { font-size: 1.75rem; font-weight: 700; }
`;
