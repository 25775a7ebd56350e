/**
 * Returns the number of whole years from `birthDate` to `today`, both YYYY-MM-DD. In a common year,
 * a 29 February birthday falls on 1 March, as in PostgreSQL's age().
 */
export function calculateAge(birthDate, today) {
  const yearDifference = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const isBeforeBirthday = today.slice(5) < birthDate.slice(5);
  return isBeforeBirthday ? yearDifference - 1 : yearDifference;
}
