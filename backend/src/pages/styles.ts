import { DARK, FONT, LIGHT } from './brand';

function variables(palette: typeof LIGHT): string {
  return Object.entries(palette)
    .map(([name, colour]) => `--${name}: ${colour};`)
    .join(' ');
}

export const STYLES = `
:root { color-scheme: light dark; ${variables(LIGHT)} }
@media (prefers-color-scheme: dark) { :root { ${variables(DARK)} } }
* { box-sizing: border-box; }
body { max-width: 460px; margin: 0 auto; padding: 32px 16px; background: var(--page); color: var(--ink);
  font: 15px/1.5 ${FONT}; overflow-wrap: anywhere; }
header { display: flex; align-items: center; gap: 10px; margin-bottom: 20px; font-size: 20px; font-weight: 800; }
header svg { width: 40px; height: 40px; }
main { padding: 24px 20px; border: 1px solid var(--border); border-radius: 16px; background: var(--card); }
main > :last-child { margin-bottom: 0; }
h1 { margin: 0 0 10px; font-size: 26px; line-height: 1.2; font-weight: 900; }
h2 { margin: 24px 0 6px; padding-top: 20px; border-top: 1px solid var(--border); font-size: 16px; }
p { margin: 0 0 16px; color: var(--muted); }
strong { color: var(--ink); }
ul { margin: 0 0 20px; padding-left: 20px; }
li { margin-bottom: 8px; }
li::marker { color: var(--accent); }
label { display: block; margin-bottom: 6px; font-size: 13px; font-weight: 700; }
input, .button { width: 100%; min-height: 48px; padding: 11px 14px; border-radius: 12px; font: inherit; font-size: 16px; }
input { margin-bottom: 14px; border: 1px solid var(--muted); background: var(--page); color: inherit; }
.button { display: block; border: 1px solid transparent; background: var(--action); color: var(--onAction);
  font-weight: 700; text-align: center; text-decoration: none; cursor: pointer; }
.button:active { opacity: 0.8; }
.danger { margin-bottom: 10px; background: var(--danger); }
.outlined { border-color: var(--border); background: none; color: var(--accent); }
.row { display: flex; gap: 10px; }
.small { margin-top: 10px; font-size: 13px; text-align: center; }
.problem { padding: 10px 14px; border-radius: 10px; background: var(--dangerTint); color: var(--dangerInk); }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
footer { margin-top: 12px; font-size: 13px; text-align: center; }
footer a { display: inline-block; padding: 13px 10px; color: var(--muted); }
footer a[aria-current='true'] { color: var(--ink); font-weight: 700; text-decoration: none; }
`;
