import { accountDetails } from '../account.ts';
import type { Credentials, SignInResult, Transport } from '../api.ts';
import { codeOf } from '../rpc/http.ts';
import { jsonRpc } from '../rpc/json-rpc.ts';
import { certificateLogin, login, logout } from './identity.ts';
import { signInSentence, WRONG_PASSWORD_OR_CODE } from './sign-in-sentences.ts';

export const KEY_FAULTS = /APP_KEY$|^ACCESS_DENIED$|^DSC-003[478]$/;
/** What a header can hold. */
const PRINTABLE = /^[!-~]+$/;

function refused(code: string): SignInResult {
  const status = code === 'STRONG_AUTH_CODE_REQUIRED' || code === 'STRONG_CODE_FAIL' ? 'codeNeeded' : 'refused';
  return { status, code, message: signInSentence(code) };
}

/** Login can pass with a wrong app key, which then fails the first real call. */
function keyFault(transport: Transport, token: string): Promise<string | undefined> {
  return jsonRpc(transport, token, accountDetails).then(
    () => undefined,
    (error: unknown) => (KEY_FAULTS.test(codeOf(error)) ? codeOf(error) : undefined),
  );
}

/** Never rejects, and keeps nothing of the password. */
export function signIn(transport: Transport, credentials: Credentials): Promise<SignInResult> {
  return signInBy(login, transport, credentials);
}

/** The same with no two-step code. The transport's `fetch` must present the account's client certificate. */
export function signInWithCertificate(
  transport: Transport,
  { username, password }: Credentials,
): Promise<SignInResult> {
  return signInBy(certificateLogin, transport, { username, password });
}

async function signInBy(method: typeof login, transport: Transport, credentials: Credentials): Promise<SignInResult> {
  if (!PRINTABLE.test(transport.appKey.trim())) return refused('INVALID_APP_KEY');
  const twoStepCode = credentials.code?.replace(/\s/g, '') ?? '';
  try {
    const { status, token, error } = await method(
      transport,
      credentials.username.trim(),
      credentials.password + twoStepCode,
    );
    if (error === 'INVALID_USERNAME_OR_PASSWORD' && twoStepCode) {
      return { status: 'refused', code: error, message: WRONG_PASSWORD_OR_CODE };
    }
    if (!token) return refused(status === 'SUCCESS' ? 'BAD_REPLY' : error || status);
    // Limited access comes with a token, but cannot bet.
    const fault = status === 'SUCCESS' ? await keyFault(transport, token) : error || status;
    if (fault === undefined) return { status: 'signedIn', token };
    await logout(transport, token);
    return refused(fault);
  } catch (error) {
    return refused(codeOf(error));
  }
}
