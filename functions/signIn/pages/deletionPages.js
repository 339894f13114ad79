import { renderEmailForm, renderHiddenFields } from './emailForms.js';
import { html } from './html.js';
import { renderContactLink, renderPage } from './layout.js';

const CONSEQUENCES = html`<ul>
  <li>Your seats go to the next players in reserve, and tables you host are cancelled.</li>
  <li>Your profile, posts, inbox and sign-in details are removed.</li>
  <li>Your chat messages stay under “Deleted user”, unless you erase them too.</li>
  <li>
    If you’re a convention’s only organizer, the member who joined first takes over. To choose
    someone, delete your account in the app. A convention with no other member is deleted.
  </li>
</ul>`;

export function renderDeletionRequestPage(config, { notice, ...emailField } = {}) {
  const emailForm = renderEmailForm({
    action: `${config.pageUrl}/delete-account`,
    buttonLabel: 'E-mail me a confirmation link',
    ...emailField,
  });
  return renderPage({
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
  return renderPage({
    title: 'Delete your account?',
    content: html`<p>
        This deletes the account of <strong>${session.email}</strong> and can’t be undone.
      </p>
      ${CONSEQUENCES}
      <form method="post" action="${config.pageUrl}/delete-account/confirm">
        ${renderHiddenFields({ sessionId: session.id, oobCode })}
        <label class="checkbox">
          <input type="checkbox" name="eraseMessages" /> Also erase the text of my messages
        </label>
        <button class="button danger">Delete my account</button>
      </form>`,
  });
}

export function renderDeletionCompletePage(email) {
  return renderPage({
    title: 'Account deleted',
    content: html`<p>Tablecall no longer has an account for <strong>${email}</strong>.</p>`,
  });
}
