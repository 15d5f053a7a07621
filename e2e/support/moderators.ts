import { createApiClient } from './api';
import { createEmail } from './mail';
import { PASSWORD } from './members';

export interface Moderator {
  email: string;
  password: string;
  /** The current one-time code for the console's sign-in form. */
  getOtp(): Promise<string>;
}

export async function createModerator(): Promise<Moderator> {
  const api = createApiClient();
  const login = { email: createEmail(), password: PASSWORD };
  await api.post('/e2e/moderators', login);
  return {
    ...login,
    getOtp: async () =>
      (await api.get(`/dev/otp/${login.email}`, { responseType: 'text' })).data,
  };
}
