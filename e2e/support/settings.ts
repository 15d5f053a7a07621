import type { Phone } from './Phone';

/** Fills in and confirms the open Delete account screen. */
export async function submitDeletion(
  phone: Phone,
  password: string,
): Promise<void> {
  await phone.page.getByLabel('Password', { exact: true }).fill(password);
  await phone.pressButton('Delete my account');
  await phone.pressButton('Delete for good');
}
