import { requestCode } from '../api/account';
import { hasErrorCode } from '../api/errors';
import type { ChallengeRead } from '../api/schema';

export type Challenge = ChallengeRead & { isMailSent: boolean };

/** Opens a challenge. With mail down it is still open, for a code from whoever runs the server. */
export async function requestChallenge(email: string): Promise<Challenge> {
  try {
    return { ...(await requestCode(email)), isMailSent: true };
  } catch (error) {
    if (!hasErrorCode(error, 'mail_unavailable')) {
      throw error;
    }
    const { challengeId, codeLength } = error.params;
    return {
      challengeId: String(challengeId),
      codeLength: Number(codeLength),
      isMailSent: false,
    };
  }
}
