/** Empty in a web build that is served by the API's own origin. */
export const API_URL: string = process.env.EXPO_PUBLIC_API_URL ?? '';
