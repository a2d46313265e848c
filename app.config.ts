import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = process.env.APPLICATION_ID ?? "br.com.notinha.app";
const BRAND_COLOR = "#0B6B43";

/** The paths that open the app when a link to the web host is tapped. */
const LINK_PATH_PREFIXES = ["/list/", "/product/", "/store/", "/receipt/"];

const PERMISSION_TEXTS = {
  pt: {
    NSCameraUsageDescription:
      "O Notinha usa a câmera para fotografar notas e ler códigos de barras.",
    NSPhotoLibraryUsageDescription:
      "O Notinha abre suas fotos para você escolher a foto de uma nota.",
    NSLocationWhenInUseUsageDescription:
      "O Notinha usa sua localização para mostrar mercados e preços perto de você.",
    NSMotionUsageDescription:
      "O Notinha não pede dados de movimento. Eles fazem parte do recurso de localização, usado só para mostrar mercados perto de você.",
  },
  en: {
    NSCameraUsageDescription:
      "Notinha uses the camera to photograph receipts and read barcodes.",
    NSPhotoLibraryUsageDescription:
      "Notinha opens your photos so that you can pick a photo of a receipt.",
    NSLocationWhenInUseUsageDescription:
      "Notinha uses your location to show stores and prices near you.",
    NSMotionUsageDescription:
      "Notinha does not ask for motion data. It is part of the location feature, which is used only to show stores near you.",
  },
};

const webUrl = process.env.EXPO_PUBLIC_WEB_URL;
const webHost = webUrl ? new URL(webUrl).hostname : null;
const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

/** The app throws at launch without these. EAS does not upload `.env`, so its build checks them. */
function listRequiredSettings(platform: string): string[] {
  return [
    "EXPO_PUBLIC_FIREBASE_API_KEY",
    "EXPO_PUBLIC_FIREBASE_APP_ID",
    "EXPO_PUBLIC_FIREBASE_PROJECT_ID",
    "EXPO_PUBLIC_WEB_URL",
    ...(process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN
      ? ["EXPO_PUBLIC_MAPBOX_LOGO_URL"]
      : []),
    // Android draws even Mapbox's tiles through Google's map view.
    ...(platform === "android" ? ["GOOGLE_MAPS_ANDROID_API_KEY"] : []),
  ];
}

const settings = process.env;
const buildPlatform = settings.EAS_BUILD_PLATFORM;
const missingSettings = buildPlatform
  ? listRequiredSettings(buildPlatform).filter((name) => !settings[name])
  : [];
if (missingSettings.length > 0)
  throw new Error(
    `These settings are missing: ${missingSettings.join(", ")}. See docs/configuration.md.`,
  );

const plugins: ExpoConfig["plugins"] = [
  "expo-router",
  "expo-font",
  "expo-image",
  "expo-sharing",
  "expo-status-bar",
  "expo-web-browser",
  "expo-apple-authentication",
  ["expo-build-properties", { ios: { enableSceneSupport: true } }],
  ["expo-localization", { supportedLocales: ["pt-BR", "en"] }],
  ["expo-secure-store", { faceIDPermission: false }],
  [
    "expo-camera",
    {
      cameraPermission: PERMISSION_TEXTS.pt.NSCameraUsageDescription,
      microphonePermission: false,
      recordAudioAndroid: false,
    },
  ],
  [
    "expo-image-picker",
    {
      photosPermission: PERMISSION_TEXTS.pt.NSPhotoLibraryUsageDescription,
      microphonePermission: false,
    },
  ],
  [
    "expo-location",
    {
      locationWhenInUsePermission:
        PERMISSION_TEXTS.pt.NSLocationWhenInUseUsageDescription,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      // expo-location links CoreMotion, so App Store Connect refuses a build without this text.
      motionUsagePermission: PERMISSION_TEXTS.pt.NSMotionUsageDescription,
    },
  ],
  [
    "expo-notifications",
    {
      icon: "./assets/notification-icon.png",
      color: BRAND_COLOR,
      defaultChannel: "default",
    },
  ],
  [
    "expo-splash-screen",
    {
      image: "./assets/splash-icon.png",
      imageWidth: 200,
      backgroundColor: BRAND_COLOR,
    },
  ],
  ["react-native-maps", { androidGoogleMapsApiKey }],
];

if (googleIosClientId) {
  // Google's URL scheme is the client id with its parts reversed.
  const iosUrlScheme = googleIosClientId.split(".").reverse().join(".");
  plugins.push(["@react-native-google-signin/google-signin", { iosUrlScheme }]);
}

const config: ExpoConfig = {
  name: "Notinha",
  slug: "notinha",
  version: "1.0.0",
  scheme: "notinha",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  primaryColor: BRAND_COLOR,
  locales: {
    "pt-BR": { ios: PERMISSION_TEXTS.pt },
    en: { ios: PERMISSION_TEXTS.en },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    usesAppleSignIn: true,
    associatedDomains: webHost
      ? [`applinks:${webHost}`, `webcredentials:${webHost}`]
      : [],
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    // A backup would copy receipt photos and cached lists off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.RECORD_AUDIO",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
    intentFilters: webHost
      ? [
          {
            action: "VIEW",
            autoVerify: true,
            category: ["BROWSABLE", "DEFAULT"],
            data: LINK_PATH_PREFIXES.map((pathPrefix) => ({
              scheme: "https",
              host: webHost,
              pathPrefix,
            })),
          },
        ]
      : [],
  },
  plugins,
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};

export default config;
