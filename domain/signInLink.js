/** The app URL to which the hosted sign-in page returns. */
export const SIGN_IN_RETURN_URL = 'tablecall://sign-in';
