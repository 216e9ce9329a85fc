/** A rejection handler for best-effort work. Each caller states why its failure is harmless. */
export function ignoreError(): undefined {
  return undefined;
}
