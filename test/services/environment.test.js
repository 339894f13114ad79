import { readEnvironment } from '../../services/environment';

const REQUIRED_VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project-id',
  EXPO_PUBLIC_FUNCTIONS_REGION: 'europe-north1',
  EXPO_PUBLIC_OPERATOR_EMAIL: 'help@example.com',
};

test('reads the settings from the environment variables', () => {
  jest.replaceProperty(process, 'env', REQUIRED_VARIABLES);

  expect(readEnvironment()).toEqual({
    firebaseOptions: { apiKey: 'api-key', projectId: 'project-id' },
    region: 'europe-north1',
    config: { operatorEmail: 'help@example.com', bggLogoUrl: null },
  });
});

test.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is empty', (name) => {
  jest.replaceProperty(process, 'env', { ...REQUIRED_VARIABLES, [name]: '' });

  expect(readEnvironment).toThrow(name);
});
