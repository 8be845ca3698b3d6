// The colours are those of LOOK.md. The page loads no font, to stay small.

const LIGHT_COLORS = `
color-scheme: light;
--page: #f9fafb; --card: #fff; --muted: #f3f4f6; --border: #e5e7eb;
--text: #111827; --secondary: #4b5563; --primary: #7c3aed; --on-primary: #fff;
--banner: #5b21b6; --awning: #7c3aed; --awning-stripe: #ddd6fe;
--accent: #5b21b6; --accent-fill: #ede9fe; --success: #166534; --success-fill: #dcfce7;
--warning: #854d0e; --warning-fill: #fef9c3; --danger: #b91c1c; --danger-fill: #fee2e2;
--info: #0369a1; --info-fill: #e0f2fe;`;

const DARK_COLORS = `
color-scheme: dark;
--page: #0b0f19; --card: #161b28; --muted: #1f2637; --border: #2b3347;
--text: #f3f4f6; --secondary: #a9b1c2; --primary: #a78bfa; --on-primary: #1e1145;
--banner: #1e1145; --awning: #5b21b6; --awning-stripe: #a78bfa;
--accent: #ddd6fe; --accent-fill: #2e2159; --success: #86efac; --success-fill: #12351f;
--warning: #fde68a; --warning-fill: #3b2f0b; --danger: #fca5a5; --danger-fill: #451a1a;
--info: #7dd3fc; --info-fill: #0c2f45;`;

const TONE_RULES = ['accent', 'success', 'warning', 'danger', 'info']
  .map((tone) => `.${tone} { color: var(--${tone}); background: var(--${tone}-fill) }`)
  .join('\n');

export const STYLES = `
:root { ${LIGHT_COLORS} }
:root[data-theme=dark] { ${DARK_COLORS} }
@media (prefers-color-scheme: dark) { :root[data-theme=system] { ${DARK_COLORS} } }

* { box-sizing: border-box; margin: 0; padding: 0 }
[hidden] { display: none !important }
body {
  display: flex; flex-direction: column; min-height: 100vh;
  background: var(--page); color: var(--text); overflow-wrap: anywhere;
  font: 0.9375rem/1.4 Inter, -apple-system, Roboto, 'Segoe UI', Arial, sans-serif;
  font-variant-numeric: tabular-nums; -webkit-tap-highlight-color: transparent;
}
a { color: inherit; text-decoration: none }
button, input { border: 0; background: none; color: inherit; font: inherit }
button { cursor: pointer; touch-action: manipulation }
a:active, button:active { opacity: 0.6 }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px }
ul { list-style: none }
svg { width: 22px; height: 22px; flex: none; fill: currentColor }
.column { width: 100%; max-width: 880px; margin-inline: auto; padding-inline: 16px }
.row { display: flex; align-items: center; gap: 12px }
.fill { flex: 1; min-width: 0; text-align: left }
.hint, footer { color: var(--secondary); font-size: 0.8125rem }
${TONE_RULES}

header { position: relative; margin-bottom: 34px; padding: 28px 0 20px; background: var(--banner); color: #fff }
header::after {
  content: ''; position: absolute; top: 100%; width: 100%; height: 30px;
  background:
    linear-gradient(90deg, var(--awning) 50%, var(--awning-stripe) 0) center top / 72px 12px repeat-x,
    radial-gradient(circle at 18px 0, var(--awning) 17.5px, transparent 18px) center 12px / 72px 18px repeat-x,
    radial-gradient(circle at 54px 0, var(--awning-stripe) 17.5px, transparent 18px) center 12px / 72px 18px repeat-x;
}
header .column { display: flex; flex-wrap: wrap; align-items: center; gap: 4px 12px }
header p { flex: auto; color: #ddd6fe; font-size: 0.875rem }
h1 { width: 100%; font-size: 1.75rem; line-height: 1.15; letter-spacing: -0.02em }
.contact { display: flex; align-items: center; gap: 6px; min-height: 48px; margin-block: -12px; font-size: 0.875rem; font-weight: 600 }
.contact svg { width: 18px }

.filters { position: sticky; top: 0; z-index: 1; padding-block: 10px 4px; background: var(--page) }
.search {
  display: flex; align-items: center; gap: 8px; padding-inline: 14px; color: var(--secondary);
  border: 1px solid var(--border); border-radius: 12px; background: var(--card);
}
.search:focus-within { border-color: var(--primary) }
.search input { flex: 1; min-width: 0; height: 48px; outline: 0; color: var(--text); font-size: 1rem }
::placeholder { color: var(--secondary); opacity: 1 }
.chips { position: relative; display: flex; gap: 8px; margin-top: 4px; overflow-x: auto; scrollbar-width: none }
.chips a {
  flex: none; padding: 9px 16px; border-block: 6px solid transparent; border-radius: 18px / 24px;
  background: padding-box var(--muted); color: var(--secondary); font-size: 0.8125rem; font-weight: 600;
}
.chips [aria-current=true] { background-color: var(--primary); color: var(--on-primary) }

main { display: flex; flex: 1; flex-direction: column; gap: 20px; padding-top: 8px }
main > .hint { margin-bottom: -12px }
h2 { font-size: 1.25rem; letter-spacing: -0.01em }
h3 { font-size: inherit; font-weight: 600; text-wrap: balance }
section h2 { margin-bottom: 10px }
.narrow { max-width: 560px; gap: 12px }
.listings { display: grid; grid-template-columns: repeat(auto-fill, minmax(min(9.25rem, 100%), 1fr)); gap: 8px }
article, .card { border: 1px solid var(--border); border-radius: 12px; background: var(--card) }
article { display: flex; flex-direction: column; gap: 2px; padding: 8px }
article h3 { margin-top: 6px; line-height: 1.25 }
article > h3, article > .price, article > .promotion { padding-inline: 4px }
.actions { margin-top: auto; padding-top: 8px }
.actions .stepper { justify-content: space-between }
.actions .stepper:not(.active) button { flex: 1 }
.actions .badge, .options { display: flex; align-items: center; justify-content: center; min-height: 48px; border-radius: 12px; font-size: 0.875rem }
.options { color: var(--primary); font-weight: 600 }
.options:only-child { background: var(--accent-fill); color: var(--accent) }
.options:not(:only-child) { margin-bottom: -8px }
.options svg { width: 18px; margin-right: -6px }
.tile { display: grid; flex: none; place-items: center }
.picture {
  position: relative; display: grid; flex: none; place-items: center; overflow: hidden;
  aspect-ratio: 1; border-radius: 10px; font-size: 2.5rem; font-weight: 700;
}
.neutral { background: var(--muted) }
.picture img { position: absolute; width: 100%; height: 100%; object-fit: cover }
.picture .pictogram { width: 62%; height: 62% }
.row > .picture { width: 48px; font-size: 1.125rem }
.summary > .picture { width: 136px; font-size: 2.5rem }
.price span { color: var(--secondary); font-size: 0.8125rem }
.price b { font-size: 1.0625rem }
.price i, .promotion { font-size: 0.8125rem; font-style: normal; font-weight: 600 }
.amount { flex: none }
.promotion { color: var(--success) }
.sold-out .picture { filter: grayscale(1); opacity: 0.6 }
.sold-out .fill, .sold-out b { color: var(--secondary) }
.badge { flex: none; padding: 3px 10px; border-radius: 20px; font-size: 0.75rem; font-weight: 600 }
.card li { min-height: 68px; padding: 8px 12px }
.card li + li { border-top: 1px solid var(--border) }
.back { gap: 2px; min-height: 48px; margin: -4px 0 -8px -6px; color: var(--primary); font-weight: 600 }
.notice { margin-block: 4px 8px; padding: 12px; border-radius: 12px; font-size: 0.8125rem; font-weight: 600 }

.stepper { display: flex; flex: none; align-items: center; border-radius: 12px; background: var(--accent-fill); color: var(--accent) }
.stepper button, .icon-button { display: grid; place-items: center; width: 48px; height: 48px }
.stepper.active { background: var(--primary); color: var(--on-primary) }
.stepper.active button { width: 44px }
.stepper:not(.active) > :not(:last-child) { display: none }
output { font-weight: 700; white-space: nowrap }

.button {
  display: flex; align-items: center; justify-content: center; gap: 10px; min-height: 48px; padding-inline: 20px;
  border: 1px solid var(--border); border-radius: 12px; background: var(--card); font-weight: 600;
}
.button[aria-disabled] { opacity: 0.45 }
.primary { width: 100%; min-height: 56px; border: 0; background: var(--primary); color: var(--on-primary); font-size: 1.0625rem }
.plain { width: 100%; margin-top: 4px; border: 0; color: var(--secondary) }
.pager { display: flex; align-items: center; justify-content: space-between }
footer { padding-top: 24px; text-align: center }
footer a { display: inline-block; padding: 15px; text-decoration: underline }

.empty { display: grid; justify-items: center; gap: 8px; max-width: 360px; margin: auto; padding: 32px 16px; text-align: center }
.empty .tile { width: 72px; height: 72px; margin-bottom: 8px; border-radius: 50% }
.empty .tile svg { width: 38px; height: 38px }
.empty p { margin-bottom: 8px; color: var(--secondary); text-wrap: balance }

.order-bar {
  position: sticky; bottom: 0; padding: 12px 16px max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--border); background: var(--card);
}
.order-bar .button { max-width: 480px; margin-inline: auto }
#line-count { min-width: 26px; padding: 3px 6px; border-radius: 13px; background: var(--on-primary); color: var(--primary); font-size: 0.875rem }
dialog {
  width: 100%; max-width: 520px; max-height: 90vh; margin: auto auto 0;
  padding: 12px 16px 0;
  border: 0; border-radius: 20px 20px 0 0; background: var(--card); color: inherit;
}
dialog::backdrop { background: rgb(0 0 0 / 0.55) }
dialog li { padding-block: 8px; border-bottom: 1px solid var(--border) }
dialog > .hint { margin-top: 4px }
.send-bar {
  position: sticky; bottom: 0; margin-inline: -16px; padding: 12px 16px max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--border); background: var(--card);
}
#total-notes { color: var(--text) }
.line-change { color: var(--warning); font-size: 0.8125rem; font-weight: 600 }
.unavailable .line-name { color: var(--secondary); text-decoration: line-through }
.order-bar .hint { margin-bottom: 8px; text-align: center }
[aria-busy=true] { opacity: 0.5 }
main .total { margin-top: 0 }
main .total + .hint { margin-top: -8px }
.total { margin-top: 16px; font-size: 1.125rem; font-weight: 700 }
`;
