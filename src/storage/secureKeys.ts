/** The keystore entry outlasts a sign-out. `Session` removes it with the account. */
export function getGeofencesKey(accountId: string): string {
  return `geofences.v1.${accountId}`;
}
