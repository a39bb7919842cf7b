import type { AccountStatus } from '@diary/protocol';

export interface AccountService {
  status(): Promise<AccountStatus>;
}
