/** The deployed server. Development and test builds swap this file for one that is local. */
export const backend = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  firebaseConfig: {
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  },
  dataSpace: 'live',
};
