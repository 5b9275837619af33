/** The Babel plugin replaces imports of this module with values from the build environment. */
declare module 'react-native-dotenv' {
  export const API_BASE_URL: string;
}
