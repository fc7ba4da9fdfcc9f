// Bundling stops here if one of these is not set. See .env.example.
import {
  FIREBASE_API_KEY,
  FIREBASE_APP_ID,
  FIREBASE_PROJECT_ID,
  PRIVACY_URL,
  TERMS_URL,
} from '@env';

export const firebaseOptions = {
  apiKey: FIREBASE_API_KEY,
  appId: FIREBASE_APP_ID,
  projectId: FIREBASE_PROJECT_ID,
};

export const links = {terms: TERMS_URL, privacy: PRIVACY_URL};
