export const testCloudCoach = null;
