/** An Android device reaches this through `adb reverse tcp:8000 tcp:8000`. */
const DEBUG_API_URL = 'http://localhost:8000';

interface BuildSettings {
  isDebugBuild: boolean;
  releaseApiUrl: string;
}

/** Returns the API address for this build, without a trailing slash. */
export function resolveApiUrl({
  isDebugBuild,
  releaseApiUrl,
}: BuildSettings): string {
  if (isDebugBuild) {
    return DEBUG_API_URL;
  }
  if (!/^https:\/\/[^\s/]\S*$/.test(releaseApiUrl)) {
    throw new Error(
      `releaseApiUrl in app.json must be an https URL, but is "${releaseApiUrl}"`,
    );
  }
  return releaseApiUrl.replace(/\/+$/, '');
}
