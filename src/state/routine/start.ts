export function startRoutine(): () => void {
  return () => {};
}
