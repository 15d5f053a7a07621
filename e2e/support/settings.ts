import type { Phone } from './Phone';
import { pressButton } from './safety';

/** Fills in and confirms the open Delete account screen. */
export async function submitDeletion(
  phone: Phone,
  password: string,
): Promise<void> {
  await phone.page.getByLabel('Password', { exact: true }).fill(password);
  await pressButton(phone, 'Delete my account');
  await pressButton(phone, 'Delete for good');
}
