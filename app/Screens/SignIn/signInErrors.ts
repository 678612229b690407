import { describeApiError } from '@Services/Api/apiErrors';

const MESSAGES = {
  invalid_request: "That email address doesn't look right.",
  mail_unavailable: "We couldn't send the email. Check the address, or try again in a few minutes.",
  incorrect_code: "That code isn't right. Check the latest email and try again.",
  code_expired: 'That code no longer works. Send a new one.',
};

export function describeSignInError(error: unknown): string {
  return describeApiError(error, MESSAGES);
}
