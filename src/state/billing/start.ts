export function startBilling(): () => void {
  return () => {};
}
