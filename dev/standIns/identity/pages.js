import { renderHiddenFields } from '../../../functions/signIn/pages/emailForms.js';
import { html } from '../../../functions/signIn/pages/html.js';
import { renderPage } from '../../../functions/signIn/pages/layout.js';

// The stand-in serves no font, so its pages use the system's.
const PAGE_CONFIG = { pageUrl: '' };

export function renderConsentPage(providerName, authorizationParams) {
  return renderPage(PAGE_CONFIG, {
    title: `${providerName} stand-in`,
    content: html`<p>Any address works. The same address gives the same account.</p>
      <form method="post">
        ${renderHiddenFields(authorizationParams)}
        <label for="email">E-mail address</label>
        <input
          id="email"
          name="email"
          type="email"
          value="${providerName.toLowerCase()}.user@example.test"
        />
        <button class="button primary" name="decision" value="allow">Allow</button>
        <button class="button" name="decision" value="cancel">Cancel</button>
        <button class="button" name="decision" value="fail">Fail at the provider</button>
      </form>`,
  });
}

/** Apple's `form_post` response mode: a form that the browser submits to `redirectUri`. */
export function renderFormPostPage(redirectUri, fields) {
  return html`<!doctype html>
    <form method="post" action="${redirectUri}">${renderHiddenFields(fields)}</form>
    <script>
      document.forms[0].submit();
    </script>`;
}

export function renderInboxPage(emailLinks) {
  return renderPage(PAGE_CONFIG, {
    title: 'Sign-in e-mails',
    content: html`<p>The unused links that the Auth emulator holds, newest first.</p>
      ${emailLinks.map(({ email, url }) => html`<a class="button" href="${url}">${email}</a>`)}`,
  });
}
