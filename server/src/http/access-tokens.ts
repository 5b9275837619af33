import { ApiError, MINUTE_MS } from '@lucerna/contract';
import { createSigner, createVerifier } from 'fast-jwt';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const VERIFIED_TOKEN_CACHE_SIZE = 5000;

export interface Identity {
  userId: string;
  sessionId: string;
}

interface AccessTokenClaims {
  sub: string;
  sid: string;
  exp: number;
}

export interface AccessTokenCodec {
  signToken(identity: Identity, now: Date): string;
  /** Throws `signInRequired` unless `authorizationHeader` holds a valid, unexpired Bearer token. */
  verifyHeader(authorizationHeader: string | undefined, now: Date): Identity;
}

export function createAccessTokenCodec(jwtSecret: string): AccessTokenCodec {
  const signClaims = createSigner({ key: jwtSecret, algorithm: 'HS256' });
  // The library compares `exp` with the system time; expiry must follow the injected clock.
  const verifyToken = createVerifier({
    key: jwtSecret,
    algorithms: ['HS256'],
    ignoreExpiration: true,
    requiredClaims: ['sub', 'sid', 'exp'],
    // Saves only the signature check. Expiry, the session and roles are checked on every request.
    cache: VERIFIED_TOKEN_CACHE_SIZE,
  });

  const readClaims = (token: string): AccessTokenClaims => {
    try {
      return verifyToken(token) as AccessTokenClaims;
    } catch {
      throw new ApiError('signInRequired');
    }
  };

  return {
    signToken({ userId, sessionId }, now) {
      const issuedAt = Math.floor(now.getTime() / 1000);
      return signClaims({
        sub: userId,
        sid: sessionId,
        iat: issuedAt,
        exp: issuedAt + ACCESS_TOKEN_LIFETIME_MS / 1000,
      });
    },
    verifyHeader(authorizationHeader, now) {
      const claims = readClaims(/^Bearer +(\S+)$/i.exec(authorizationHeader ?? '')?.[1] ?? '');
      if (claims.exp * 1000 <= now.getTime()) throw new ApiError('signInRequired');
      return { userId: claims.sub, sessionId: claims.sid };
    },
  };
}
