import { COMMUNITY_RULES, PRIVACY_SUMMARY } from '../../../domain/policies.js';
import { html } from './html.js';
import { renderContactLink, renderPage } from './layout.js';

function renderPolicy(heading, sections) {
  return html`<h2>${heading}</h2>
    ${sections.map(
      ({ title, text }) =>
        html`<h3>${title}</h3>
          <p>${text}</p>`,
    )}`;
}

export function renderPoliciesPage(config) {
  return renderPage(config, {
    title: 'Rules and privacy',
    content: html`${renderPolicy('Community rules', COMMUNITY_RULES)}
      ${renderPolicy('Privacy summary', PRIVACY_SUMMARY)}
      <p class="footnote">
        Write to ${renderContactLink(config)} with any question, or
        <a href="${config.pageUrl}/delete-account">delete your account</a>.
      </p>`,
  });
}

export function renderErrorPage(config, title) {
  return renderPage(config, {
    title,
    content: html`<p>
      Go back and try again. If it keeps happening, write to ${renderContactLink(config)}.
    </p>`,
  });
}
