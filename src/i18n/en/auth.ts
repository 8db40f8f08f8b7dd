export const auth = {
  phone: 'Mobile number',
  sendCode: 'Send me a code',
  code: 'Six-digit code',
  errors: {
    invalid_code: 'Wrong or expired code',
    account_suspended: 'This account is suspended.',
    invalid_apple_credential: 'Apple couldn’t confirm your sign-in. Please try again.',
  },
};
