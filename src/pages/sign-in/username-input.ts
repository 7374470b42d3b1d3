export const USERNAME_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'username',
  autoCorrect: false,
  keyboardType: 'email-address',
} as const;
