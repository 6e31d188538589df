export const EMAIL_PROPS = {
  name: 'email',
  label: 'E-mail address',
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
} as const;
