/** Each sentence with the codes that it explains. The first that matches is used. */
const SENTENCES: [codes: RegExp, sentence: string][] = [
  [/^STRONG_AUTH_CODE_REQUIRED$/, 'Enter the two-step code from your authenticator app.'],
  [/^STRONG_CODE_FAIL$/, 'That two-step code is wrong or has run out. Enter a fresh one.'],
  [
    /^INVALID_USERNAME_OR_PASSWORD$/,
    'Betfair does not recognise that username and password. Check both and try again.',
  ],
  [/^INPUT_VALIDATION_ERROR$/, 'Betfair could not read those details. Check the username, password and app key.'],
  [/^EMAIL_LOGIN_NOT_ALLOWED$/, 'Sign in with your Betfair username, not your e-mail address.'],
  [/^MULTIPLE_USERS_WITH/, 'More than one account has those details. Sign in with your username.'],
  [
    /APP_KEY$|^DSC-003[478]$/,
    'Betfair does not accept that app key. Check it, and that it is active for this account.',
  ],
  [/^ACCESS_DENIED$/, 'Betfair does not allow this app key, or does not allow betting from where you are.'],
  [/^ACCOUNT_(NOW|ALREADY)_LOCKED$/, 'The account is locked. Unlock it on the Betfair website, then try again.'],
  [/^TEMPORARY_BAN/, 'There have been too many sign-ins. Wait 20 minutes, then try again.'],
  [
    /PASSWORD_(CHANGE|REQUIRED)$/,
    'Betfair wants a new password. Change it on the Betfair website, then sign in with it.',
  ],
  [/^SELF_EXCLUDED$/, 'The account is self-excluded, so it cannot be used to bet.'],
  [/^CLOSED$/, 'The account is closed. Contact Betfair if you did not expect that.'],
  [
    /^(PENDING_AUTH|KYC_SUSPEND|SECURITY_QUESTION)|(VERIFICATION|IDENTIFIER)_REQUIRED$/,
    'The account cannot bet until Betfair has verified it. Finish the checks on the Betfair website.',
  ],
  [/SUSPENDED$|^DUPLICATE_CARDS$/, 'The account is suspended and cannot bet. Contact Betfair.'],
  [/^LIMITED_ACCESS$/, 'The account has limited access and cannot bet. Sign in on the Betfair website to see why.'],
  [/^(TRADING|AGENT_CLIENT)_MASTER$/, 'A master account cannot bet. Sign in with one of its betting accounts.'],
  [/RESTRICTED_LOCATION$/, 'Betfair does not allow sign-in from where you are. If you use a VPN, turn it off.'],
  [/FOR_DOMAIN/, "The account belongs to another country's exchange. Choose that jurisdiction and try again."],
  [/^INVALID_CONNECTIVITY_TO_REGULATOR/, 'Betfair cannot reach your gambling regulator. Try again in a few minutes.'],
  [/^NOT_AUTHORIZED_BY_REGULATOR/, 'Your gambling regulator has not authorised the account. Contact Betfair.'],
  [/^CERT_AUTH_REQUIRED$/, 'Betfair wants a certificate for this sign-in, which the app cannot give. Contact Betfair.'],
  [
    /_REQUIRED$|^TELBET_TERMS/,
    'Betfair needs you to read or accept something. Sign in on its website, then try again.',
  ],
  [/PIN|^UNRECOGNIZED_DEVICE$/, 'Betfair does not accept a PIN here. Sign in with your full password.'],
  [
    /^(FORBIDDEN|HTTP_403)$/,
    'Betfair refused the request. Check the app key, and that Betfair serves the country you are in.',
  ],
  [/^NETWORK$/, 'Betfair could not be reached. Check your connection and try again.'],
  [/^TIMEOUT$/, 'Betfair did not answer in time. Try again.'],
  [
    /^BAD_REPLY$/,
    'The answer was not from Betfair, or could not be read. If this Wi-Fi has a sign-in page, open it first.',
  ],
  [/^HTTP_|^INTERNAL_ERROR$/, 'Betfair is having trouble. Try again in a few minutes.'],
];

export const WRONG_PASSWORD_OR_CODE =
  'Betfair does not recognise that username, password and two-step code. Check them, with a fresh code.';

export function signInSentence(code: string): string {
  const known = SENTENCES.find(([codes]) => codes.test(code));
  return known?.[1] ?? 'Betfair refused the sign-in. Sign in on its website to see why, then try again.';
}
