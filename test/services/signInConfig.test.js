import { getSignInConfig } from '../../functions/signIn/config.js';

function setEnvironment(variables) {
  jest.replaceProperty(process, 'env', {
    SIGN_IN_PAGE_URL: 'https://functions.example/signInPage/',
    OPERATOR_EMAIL: 'help@example.test',
    SIGN_IN_SECRETS: '{}',
    ...variables,
  });
}

test('enables only the providers whose variables are set', () => {
  setEnvironment({
    SIGN_IN_GOOGLE_CLIENT_ID: 'client',
    SIGN_IN_SECRETS: '{"googleClientSecret":"secret"}',
  });

  expect(getSignInConfig()).toMatchObject({
    pageUrl: 'https://functions.example/signInPage',
    returnUrl: 'tablecall://sign-in',
    google: { clientId: 'client', clientSecret: 'secret' },
    apple: null,
    email: null,
  });
});

test.each([
  ['SIGN_IN_PAGE_URL', { SIGN_IN_PAGE_URL: '' }],
  ['SIGN_IN_WEB_API_KEY', {}],
  ['SIGN_IN_APPLE_TEAM_ID', { SIGN_IN_APPLE_SERVICES_ID: 'services-id' }],
  ['googleClientSecret', { SIGN_IN_GOOGLE_CLIENT_ID: 'client' }],
])('names the missing %s', (name, variables) => {
  setEnvironment(variables);

  expect(getSignInConfig).toThrow(name);
});
