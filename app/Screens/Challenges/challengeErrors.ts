import type { ErrorMessages } from '@Services/Api/apiErrors';

export const CHALLENGE_ERROR_MESSAGES: ErrorMessages = {
  invite_not_found: 'No challenge has this code. Check it, or ask for a new invite.',
  challenge_full: 'This challenge is full. It can have up to 50 people.',
  challenge_ended: 'This challenge has ended.',
  member_removed: "You were removed from this challenge, so this code won't work for you.",
  invalid_dates: "These dates can't be used. Check the date on your phone.",
  challenge_not_found: "You're no longer in this challenge.",
  member_not_found: 'This person is no longer in the challenge.',
  owner_required: 'Only the owner of the challenge can do that.',
};
