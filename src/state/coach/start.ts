export function startCoach(): () => void {
  return () => {};
}
