import { createURL, openURL } from 'expo-linking';

export function openAdTarget(path: string): void {
  void openURL(createURL(path));
}
