import type { Language } from '@/domain/notices'

/** The colours, radii and sizes are those of the app's theme. */
const RULES = `
:root { color-scheme: light dark; --bar: #C2490A; --primary: #C2490A; --primary-tint: #FFF3EA; --on-primary: #FFF;
  --background: #F5F5F5; --surface: #FFF; --outline: #E4E3E5; --text: #1C1B1F; --secondary: #62666D;
  --success: #1B7A43; --success-tint: #E6F5EC; --warning: #8A5A00; --warning-tint: #FFF4D6;
  --danger: #C0281F; --danger-tint: #FDEAE8 }
@media (prefers-color-scheme: dark) {
  :root { --bar: #1D1F23; --primary: #FF9552; --primary-tint: #3A2416; --on-primary: #1C1B1F;
    --background: #121316; --surface: #1D1F23; --outline: #33363C; --text: #F2F2F3; --secondary: #A5AAB3;
    --success: #5FD08F; --success-tint: #173023; --warning: #FFC94D; --warning-tint: #352B12;
    --danger: #FF8078; --danger-tint: #3A1D1B }
}
* { box-sizing: border-box; margin: 0 }
body { background: var(--background); color: var(--text); font: 1rem/1.4 FiraGO, system-ui, sans-serif }
header { background: var(--bar); color: #FFF }
header div, main { max-width: 30rem; margin: auto }
header div { display: flex; align-items: center; min-height: 56px; padding: 0 6px 0 16px }
header b { flex: 1; font-size: min(1.25rem, 5.2vw); font-weight: 600 }
nav { display: flex }
nav a { display: grid; place-items: center; width: 44px; height: 44px; color: inherit; font-size: .875rem; text-decoration: none }
nav [aria-current=true] { font-weight: 600; text-decoration: underline 2px; text-underline-offset: 7px }
main { padding: 16px; text-align: center }
h1 { font-size: 1.375rem; font-weight: 600; line-height: 1.3 }
p { margin-top: 4px; color: var(--secondary); font-size: .9375rem }
:focus-visible { outline: 2px solid; outline-offset: -4px }
.car { display: block; width: 190px; margin: 4px auto }
@media (max-height: 660px) { .car { display: none } }
.icon { flex: none; width: 24px; height: 24px; fill: currentColor }
.card { min-width: 0; margin-top: 14px; padding: 0 14px; border: 1px solid var(--outline); border-radius: 14px; background: var(--surface) }
.badge { display: grid; flex: none; place-items: center; width: 40px; height: 40px; border-radius: 12px; background: var(--primary-tint); color: var(--primary) }
label { display: flex; align-items: center; gap: 12px; padding: 10px 0; font-size: .9375rem; font-weight: 600; text-align: left; cursor: pointer }
label + label { border-top: 1px solid var(--outline) }
label input { flex: none; width: 22px; height: 22px; margin-left: auto; accent-color: var(--primary); outline-offset: 2px }
label:has(:checked) .badge { background: var(--primary); color: var(--on-primary) }
.button { display: flex; align-items: center; justify-content: center; gap: 8px; width: 100%; min-height: 54px; margin-top: 12px; padding: 8px 16px;
  border: 0; border-radius: 10px; background: var(--primary); color: var(--on-primary); font: inherit; font-size: 1.0625rem; font-weight: 600; text-decoration: none; cursor: pointer }
fieldset + .button { position: sticky; bottom: 12px }
.button:active, label:active { opacity: .65 }
.outlined { border: 1px solid var(--outline); background: none; color: var(--primary) }
.status { margin-top: 0; padding: 24px 16px 16px }
.status .badge { width: 72px; height: 72px; margin: 0 auto 12px; border-radius: 50% }
.status .icon { width: 36px; height: 36px }
.status p { margin-bottom: 16px }
.status h1, .status p { text-wrap: balance }
.success { background: var(--success-tint); color: var(--success) }
.warning { background: var(--warning-tint); color: var(--warning) }
.danger { background: var(--danger-tint); color: var(--danger) }
p.danger { margin-top: 12px; padding: 12px; border-radius: 10px }
.emergency { font-size: .8125rem }
.emergency a { display: inline-block; margin-left: -12px; padding: 13px 12px; color: inherit; font-weight: 600 }
`

/** Each font file holds one alphabet. */
export const getStylesheet = (language: Language): string => `
@font-face { font-family: FiraGO; font-display: swap; src: url(/fonts/FiraGO-Regular-${language}.woff2) }
@font-face { font-family: FiraGO; font-display: swap; font-weight: 600; src: url(/fonts/FiraGO-SemiBold-${language}.woff2) }
${RULES}`
