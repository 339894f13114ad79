function requireVariable(name, value) {
  if (!value) throw new Error(`environment variable ${name} was not set when the app was built`);
  return value;
}

/** Returns the build's settings. Expo inlines a variable only where it is spelled out in full. */
export function readEnvironment() {
  return {
    firebaseOptions: {
      apiKey: requireVariable(
        'EXPO_PUBLIC_FIREBASE_API_KEY',
        process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      ),
      projectId: requireVariable(
        'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
        process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      ),
    },
    region: requireVariable(
      'EXPO_PUBLIC_FUNCTIONS_REGION',
      process.env.EXPO_PUBLIC_FUNCTIONS_REGION,
    ),
    config: {
      operatorEmail: requireVariable(
        'EXPO_PUBLIC_OPERATOR_EMAIL',
        process.env.EXPO_PUBLIC_OPERATOR_EMAIL,
      ),
      bggLogoUrl: process.env.EXPO_PUBLIC_BGG_LOGO_URL || null,
    },
  };
}
