/** Splits a 10-digit number into two groups and returns any other text unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(/^(\d{5})(\d{5})$/, '$1 $2');
}
