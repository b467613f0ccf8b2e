export function startWidget(): () => void {
  return () => {};
}
