// Adds to app.json the native configuration that depends on a deployment's settings.
export default function extendConfig({ config }) {
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  const googlePlugin = iosClientId && [
    '@react-native-google-signin/google-signin',
    { iosUrlScheme: iosClientId.split('.').reverse().join('.') },
  ];

  return {
    ...config,
    android: {
      ...config.android,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    },
    plugins: [...config.plugins, googlePlugin].filter(Boolean),
  };
}
