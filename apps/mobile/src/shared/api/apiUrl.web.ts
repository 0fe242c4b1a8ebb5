/** By default the web build calls the origin that serves it. */
export const API_URL: string = process.env.EXPO_PUBLIC_API_URL ?? window.location.origin;
