import type { Tokens } from '@diary/protocol';

export interface AuthService {
  refresh(refreshToken: string): Promise<Tokens>;
  signOut(refreshToken: string): Promise<void>;
}
