/** The same sedan on every card's page, so the picture says nothing about the real vehicle. */
export const CAR_ARTWORK = `<svg class="car" viewBox="0 0 300 110" aria-hidden="true">
<linearGradient id="paint" x2="0" y2="1"><stop offset=".35" stop-color="#FF9040"/><stop offset="1" stop-color="#DD5A10"/></linearGradient>
<ellipse cx="150" cy="102" rx="140" ry="5" opacity=".2"/>
<path d="M12 80c-3-8-3-20 0-27l3-13c14-3 26-8 42-15 22-9 48-13 76-12 22 0 36 4 52 13l34 19c26 2 50 7 64 14 7 4 9 12 8 21l-3 8H20z" fill="url(#paint)"/>
<path d="M56 39c20-12 44-19 74-19 22 0 35 4 50 12l24 15c-50 0-104-3-148-8zM258 55c10 1 20 4 26 9-10 1-20-2-26-9zM276 76h15l-1 6h-17z" fill="#252A33"/>
<path d="M130 19l3 27M80 27l-5 15" stroke="#FF9040" stroke-width="4"/>
<path d="M133 47l1 36M202 49c3 10 2 22-2 34M96 83h106M24 52l226 6" stroke="#000" opacity=".12" fill="none" stroke-width="1.3"/>
<path d="M141 55h10M83 52h10" stroke="#000" opacity=".28" stroke-width="3" stroke-linecap="round"/>
<path d="M14 44l20 2-6 7-16 1z" fill="#C0281F"/>
<g id="wheel"><circle cx="66" cy="82" r="22" fill="#15161A"/><circle cx="66" cy="83" r="19" fill="#2A2C31"/><circle cx="66" cy="83" r="12.5" fill="#D7DBE1"/><circle cx="66" cy="83" r="7.5" fill="none" stroke="#43464D" stroke-width="7" stroke-dasharray="4.2 5.22"/><circle cx="66" cy="83" r="2.4" fill="#777C85"/></g>
<use href="#wheel" x="168"/>
</svg>`
