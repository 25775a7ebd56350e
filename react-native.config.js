export default {
  dependencies: {
    // The library's build phase fails without GoogleService-Info.plist. The Xcode project's
    // "Configure Crashlytics" phase runs the same script only when that file exists.
    '@react-native-firebase/crashlytics': { platforms: { ios: { scriptPhases: [] } } },
  },
};
