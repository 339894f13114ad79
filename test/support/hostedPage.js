import unescape from 'lodash/unescape.js';
import { PROJECT_ID } from '../../dev/environment.js';
import { listEmailLinks } from '../../dev/standIns/identity/emailLinks.js';

// A browser without scripts, which is all that the hosted pages and the identity stand-in need.

function getAttribute(tag, name) {
  return unescape(tag.match(new RegExp(`\\s${name}="([^"]*)"`))?.[1]);
}

function getText(markup) {
  const text = markup.replace(/<style>[^]*<\/style>/, '').replace(/<[^>]*>/g, '');
  return unescape(text.replace(/\s+/g, ' ')).trim();
}

/** Requests `url`, as a form submission if `fields` is given, and returns the resulting page. */
export async function openPage(url, fields) {
  const formRequest = fields && {
    method: 'POST',
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: String(new URLSearchParams(fields)),
  };
  const response = await fetch(url, formRequest);
  const markup = await response.text();

  function getLinkUrl(label) {
    const link = markup.match(/<a\s[^]*?<\/a\s*>/g).find((tag) => getText(tag) === label);
    if (!link) throw new Error(`no link "${label}" in: ${getText(markup)}`);
    return getAttribute(link, 'href');
  }

  const hiddenFields = Object.fromEntries(
    (markup.match(/<input\s+type="hidden"[^>]*>/g) ?? []).map((tag) => [
      getAttribute(tag, 'name'),
      getAttribute(tag, 'value'),
    ]),
  );

  return {
    status: response.status,
    headers: response.headers,
    markup,
    text: getText(markup),
    hiddenFields,
    getLinkUrl,
    followLink: (label) => openPage(getLinkUrl(label)),
    submitForm: (values) =>
      openPage(getAttribute(markup.match(/<form[^>]*>/)[0], 'action') || response.url, {
        ...hiddenFields,
        ...values,
      }),
  };
}

export async function openEmailLink(email) {
  const emailLinks = await listEmailLinks(PROJECT_ID);
  return openPage(emailLinks.find((link) => link.email === email).url);
}

/** Uses `method`, "Google", "Apple" or "e-mail", on the page at `pageUrl`. Returns the last page. */
export async function completeSignInPage(pageUrl, method, { email, decision = 'allow' }) {
  const methodsPage = await openPage(pageUrl);
  if (method === 'e-mail') {
    await methodsPage.submitForm({ email });
    return (await openEmailLink(email)).submitForm();
  }
  const consentPage = await methodsPage.followLink(`Continue with ${method}`);
  const nextPage = await consentPage.submitForm({ email, decision });
  return method === 'Apple' ? nextPage.submitForm() : nextPage;
}

/** Returns the `{ sessionId, authorizationCode }` with which `page` returns to the app. */
export function getReturnParams(page) {
  return Object.fromEntries(new URL(page.getLinkUrl('Open the app')).searchParams);
}
