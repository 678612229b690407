export function useScorePosting(): void {}
