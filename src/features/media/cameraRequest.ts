// Route params must be serializable, so the Camera screen returns its photo through this module.
let resolveRequest: ((uri: string | null) => void) | null = null;

/** Resolves to the URI of the photo that the Camera screen takes next, or `null` if it closes. */
export function waitForCameraPhoto(): Promise<string | null> {
  return new Promise((resolve) => {
    resolveRequest = resolve;
  });
}

/** Returns whether a request was waiting. */
export function completeCameraRequest(uri: string | null): boolean {
  if (!resolveRequest) return false;
  resolveRequest(uri);
  resolveRequest = null;
  return true;
}
