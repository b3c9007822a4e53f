export const FUNCTIONS_REGION = 'europe-west1';

export function getCallableName(featureName) {
  return `rebond-${featureName}`;
}
