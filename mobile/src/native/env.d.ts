/** react-native-dotenv inlines these values at build time. */
declare module '@env' {
  export const API_BASE_URL: string;
}
