import { SESSION_LIFETIME_MIN } from '../sessions.js';
import { html } from './html.js';
import { renderPage } from './layout.js';

export function renderHiddenFields(fields) {
  return Object.entries(fields).map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
}

export function renderEmailForm({ action, buttonLabel, hiddenFields = {}, email, emailError }) {
  return html`<form method="post" action="${action}">
    ${renderHiddenFields(hiddenFields)}
    <label for="email">E-mail address</label>
    <input
      id="email"
      name="email"
      type="email"
      autocomplete="email"
      autocapitalize="none"
      maxlength="254"
      placeholder="you@example.com"
      value="${email}"
      aria-invalid="${String(Boolean(emailError))}"
      aria-describedby="email-error"
      required
    />
    <p id="email-error" class="field-error" role="alert">${emailError}</p>
    <button class="button primary">${buttonLabel}</button>
  </form>`;
}

export function renderEmailSentPage(config, { email, instruction, backUrl }) {
  return renderPage(config, {
    title: 'Check your e-mail',
    content: html`<p>We sent a link to <strong>${email}</strong>.</p>
      <p class="notice info">${instruction}</p>
      <p>
        The link works for up to ${SESSION_LIFETIME_MIN} minutes. If it hasn’t arrived, look in your
        spam folder.
      </p>
      <a class="button" href="${backUrl}">Send again or change address</a>`,
  });
}
