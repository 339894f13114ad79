import { renderInboxPage } from '../../dev/standIns/identity/pages.js';

test('the dev inbox links each address to its sign-in URL', () => {
  const page = renderInboxPage([{ email: 'sam@example.test', url: 'http://localhost/link' }]);

  expect(String(page)).toContain('href="http://localhost/link">sam@example.test</a>');
});
