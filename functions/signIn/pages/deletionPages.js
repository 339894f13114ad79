import { DELETION_CONSEQUENCES } from '../../../domain/policies.js';
import { renderEmailForm, renderHiddenFields } from './emailForms.js';
import { html } from './html.js';
import { renderContactLink, renderPage } from './layout.js';

const CONSEQUENCES = html`<ul>
  ${DELETION_CONSEQUENCES.map(({ title, text }) => html`<li><strong>${title}.</strong> ${text}</li>`)}
  <li>
    <strong>Your conventions carry on.</strong> If you’re the only organizer, the member who joined
    first takes over. To choose someone, delete your account in the app. A convention with no other
    member is deleted.
  </li>
</ul>`;

export function renderDeletionRequestPage(config, { notice, ...emailField } = {}) {
  const emailForm = renderEmailForm({
    action: `${config.pageUrl}/delete-account`,
    buttonLabel: 'E-mail me a confirmation link',
    ...emailField,
  });
  return renderPage(config, {
    title: 'Delete your account',
    content: html`${notice && html`<p class="notice warning" role="alert">${notice}</p>`}
      <p>In the app, open Settings and choose Delete account. You can also do it from here.</p>
      ${CONSEQUENCES} ${config.email && emailForm}
      <p class="footnote">
        We can also delete it for you: write to ${renderContactLink(config)} from the address you
        sign in with.
      </p>`,
  });
}

export function renderDeletionConfirmationPage(config, { session, oobCode }) {
  return renderPage(config, {
    title: 'Delete your account?',
    content: html`<p>
        This deletes the account of <strong>${session.email}</strong> and can’t be undone.
      </p>
      ${CONSEQUENCES}
      <form method="post" action="${config.pageUrl}/delete-account/confirm">
        ${renderHiddenFields({ sessionId: session.id, oobCode })}
        <label class="checkbox">
          <input type="checkbox" name="eraseMessages" /> Erase my messages too
        </label>
        <button class="button danger">Delete my account</button>
      </form>`,
  });
}

export function renderDeletionCompletePage(config, email) {
  return renderPage(config, {
    title: 'Account deleted',
    content: html`<p>Tablecall no longer has an account for <strong>${email}</strong>.</p>`,
  });
}
