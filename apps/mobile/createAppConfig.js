const {
  AndroidConfig,
  withAndroidManifest,
  withGradleProperties,
} = require("expo/config-plugins");
const { version } = require("./package.json");

/** Android's default of 6 MB holds about 1,500 full-length notes: each fills a 4 KB SQLite page. */
const ASYNC_STORAGE_SIZE_MB = 200;

function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const key = "AsyncStorage_db_size_in_MB";
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.key !== key),
      { type: "property", key, value: String(ASYNC_STORAGE_SIZE_MB) },
    ];
    return gradleConfig;
  });
}

/** The app is in English. A right-to-left system language would swap its handedness and the Arabic alphabet's order. */
function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      manifestConfig.modResults,
    );
    application.$["android:supportsRtl"] = "false";
    return manifestConfig;
  });
}

/** @param {string} assetDirectory The path to `assets` from the entry's own directory. */
function createAppConfig(assetDirectory) {
  return {
    name: "Ductus",
    slug: "ductus",
    scheme: "ductus",
    version,
    icon: `${assetDirectory}/icon.png`,
    userInterfaceStyle: "automatic",
    ios: {
      bundleIdentifier: "app.ductus.mobile",
      supportsTablet: true,
      infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    },
    android: {
      package: "app.ductus.mobile",
      allowBackup: true,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/adaptive-icon.png`,
        backgroundColor: "#F5EEDF",
      },
      // Expo's template and modules declare these for functions that the app never calls.
      blockedPermissions: [
        "android.permission.ACCESS_WIFI_STATE",
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.WRITE_EXTERNAL_STORAGE",
        "android.permission.SYSTEM_ALERT_WINDOW",
      ],
    },
    plugins: [
      ["expo-router", { sitemap: false }],
      [
        "expo-splash-screen",
        {
          image: `${assetDirectory}/adaptive-icon.png`,
          imageWidth: 240,
          backgroundColor: "#FAF8F4",
          dark: {
            image: `${assetDirectory}/splash-dark.png`,
            backgroundColor: "#0C0B0A",
          },
        },
      ],
      withAsyncStorageSize,
      withLeftToRightLayout,
    ],
  };
}

module.exports = { createAppConfig };
