/** What a new account is called until its user chooses a name. It says nothing of the e-mail address. */
export function givenUsername(digits: number | string): string {
  return `driver${digits}`;
}

export function isGivenUsername(username: string): boolean {
  return /^driver\d{6,}$/.test(username);
}
