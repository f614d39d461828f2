export function useFollowedProgramsOffline(): void {}
