/** Eta templates. They are strings so that the bundled server needs no template directory. `<%= %>` escapes. */
import { Eta } from 'eta'

import { CAR_ARTWORK } from '@/views/carArtwork'

export const templates = new Eta()

templates.loadTemplate(
  '@layout',
  `<!doctype html>
<html lang="<%= it.language %>">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="theme-color" content="#1D1F23" media="(prefers-color-scheme: dark)">
<meta name="theme-color" content="#C2490A">
<title><%= it.title %> · Car Value Navigator</title>
<link rel="icon" href="data:,">
<style><%~ it.stylesheet %></style>
</head>
<body>
<header><div>
  <b lang="en">Car Value Navigator</b>
  <nav aria-label="<%= it.t('language') %>">
    <%_ for (const link of it.languageLinks) { %>
    <a href="<%= it.path %>?lang=<%= link.language %>" lang="<%= link.language %>" aria-label="<%= link.name %>"
      aria-current="<%= link.language === it.language %>"><%= link.label %></a>
    <%_ } %>
  </nav>
</div></header>
<main>
  <%~ it.body %>
  <p class="emergency"><%= it.t('emergency') %> <a href="tel:112">112</a></p>
</main>
</body>
</html>`,
)

templates.loadTemplate(
  '@form',
  `<% layout('@layout') %>
${CAR_ARTWORK}
<h1 id="title"><%= it.title %></h1>
<p><%= it.t('formMessage') %></p>
<% if (it.isInvalid) { %><p class="danger" role="alert"><%= it.t('chooseReason') %></p><% } %>
<form method="post" action="<%= it.formAction %>">
  <input type="hidden" name="submissionId" value="<%= it.submissionId %>" autocomplete="off">
  <fieldset class="card" aria-labelledby="title">
    <%_ for (const reason of it.reasons) { %>
    <label>
      <span class="badge"><%~ it.renderIcon(reason) %></span>
      <%= it.t(reason) %>
      <input type="radio" name="reason" value="<%= reason %>" required>
    </label>
    <%_ } %>
  </fieldset>
  <button class="button"><%~ it.renderIcon('send') %><%= it.t('send') %></button>
</form>`,
)

templates.loadTemplate(
  '@status',
  `<% layout('@layout') %>
<div class="card status">
  <span class="badge <%= it.tone %>"><%~ it.renderIcon(it.icon) %></span>
  <h1><%= it.title %></h1>
  <p><%= it.message %></p>
  <% if (it.failedForm) { %>
  <form method="post" action="<%= it.formAction %>">
    <%_ for (const [name, value] of Object.entries(it.failedForm)) { %>
    <input type="hidden" name="<%= name %>" value="<%= value %>">
    <%_ } %>
    <button class="button"><%= it.t(it.actionKey) %></button>
  </form>
  <% } else if (it.actionKey) { %>
  <a class="button outlined" href="<%= it.cardPath %>?lang=<%= it.language %>"><%= it.t(it.actionKey) %></a>
  <% } %>
</div>`,
)
