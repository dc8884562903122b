const withAndroidFile = require('./withAndroidFile');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <uses-permission android:name="android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove" />
</manifest>
`;

/** Release builds only: a development build needs these to reach Metro and show its overlay. */
const withoutReleaseNetworkAccess = (config) =>
  withAndroidFile(config, {
    relativePath: 'app/src/release/AndroidManifest.xml',
    content: RELEASE_MANIFEST,
  });

module.exports = withoutReleaseNetworkAccess;
