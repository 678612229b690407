export const INVITE_CODE_LENGTH = 8;

const INVITE_LINK_PATTERN = /rotalift:\/\/join\/(\w+)/i;

export function buildInviteMessage(challengeName: string, inviteCode: string): string {
  return [
    `Join "${challengeName}" on Rotalift: rotalift://join/${inviteCode}`,
    `Or open More, then Challenges, and enter the code ${inviteCode}.`,
  ].join('\n\n');
}

/** Returns the code of the first invite link in `text`. */
export function findLinkedInviteCode(text: string): string | undefined {
  return INVITE_LINK_PATTERN.exec(text)?.[1];
}

/** Accepts a typed code, a pasted link or a whole invite message. */
export function extractInviteCode(text: string): string {
  return (findLinkedInviteCode(text) ?? text).replace(/[\s.-]/g, '').toUpperCase();
}
