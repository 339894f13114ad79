import { buildUrl } from '../urls.js';
import { renderEmailForm, renderHiddenFields } from './emailForms.js';
import { html } from './html.js';
import { renderPage } from './layout.js';
import { APPLE_LOGO, GOOGLE_LOGO } from './logos.js';

function renderProviderLink(url, logo, name) {
  return html`<a class="button provider" href="${url}">${logo} Continue with ${name}</a>`;
}

export function renderMethodsPage(
  config,
  { sessionId, googleUrl, appleUrl, notice, ...emailField },
) {
  const emailForm = renderEmailForm({
    action: `${config.pageUrl}/email`,
    buttonLabel: 'E-mail me a sign-in link',
    hiddenFields: { sessionId },
    ...emailField,
  });
  return renderPage(config, {
    title: 'Sign in or create an account',
    content: html`<p>No password needed.</p>
      ${notice && html`<p class="notice warning" role="alert">${notice}</p>`}
      ${appleUrl && renderProviderLink(appleUrl, APPLE_LOGO, 'Apple')}
      ${googleUrl && renderProviderLink(googleUrl, GOOGLE_LOGO, 'Google')}
      ${config.email && (appleUrl || googleUrl) && html`<p class="divider">or</p>`}
      ${config.email && emailForm}
      <p class="footnote">
        By continuing you accept the
        <a href="${config.pageUrl}/policies">community rules and privacy summary</a>.
      </p>`,
  });
}

export function renderEmailLinkPage(config, { session, oobCode }) {
  return renderPage(config, {
    title: 'Finish signing in',
    content: html`<p>You’re signing in as <strong>${session.email}</strong>.</p>
      <p class="notice info">This works only on the phone where you asked for the link.</p>
      <form method="post" action="${config.pageUrl}/email/link">
        ${renderHiddenFields({ sessionId: session.id, oobCode })}
        <button class="button primary">Continue to Tablecall</button>
      </form>`,
  });
}

/** Browsers can block the automatic redirect to an app, so the page has a link as well. */
export function renderReturnPage(config, { sessionId, authorizationCode }) {
  const appUrl = buildUrl(config.returnUrl, { sessionId, authorizationCode });
  return renderPage(config, {
    title: 'Almost there',
    redirectUrl: appUrl,
    content: html`<p>Go back to Tablecall to finish signing in.</p>
      <a class="button primary" href="${appUrl}">Open the app</a>`,
  });
}

export function renderExpiredPage(config, sessionId) {
  return renderPage(config, {
    title: 'This sign-in has expired',
    content: html`<p>Go back to Tablecall and start again. It only takes a moment.</p>
      <a class="button primary" href="${buildUrl(config.returnUrl, { sessionId })}"
        >Open the app</a
      >`,
  });
}
