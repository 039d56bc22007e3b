/** Spaces an Indian number as people read it: "+91 98200 00000". */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+91(\d{5})(\d{5})$/, '+91 $1 $2');
}
