const { existsSync } = require('node:fs');
const path = require('node:path');

const FIREBASE_FILES = { android: 'android/app/google-services.json', ios: 'ios/GoogleService-Info.plist' };

// Firebase's build steps fail without the organization's file, so a platform that lacks it links no Firebase.
const platformsWithoutFirebase = Object.fromEntries(
  Object.entries(FIREBASE_FILES)
    .filter(([, file]) => !existsSync(path.join(__dirname, file)))
    .map(([platform]) => [platform, null]),
);

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms: platformsWithoutFirebase },
    '@react-native-firebase/crashlytics': { platforms: platformsWithoutFirebase },
  },
};
