/** Every file that belongs to a member is below this directory, which "Delete my data" removes. */
export function getAccountDirectory(userId: number): string {
  return `accounts/${userId}`;
}
