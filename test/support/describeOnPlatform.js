import { Platform } from 'react-native';

/** Defines the tests only under the preset of `platform`, 'ios' or 'android'. */
export function describeOnPlatform(platform, defineTests) {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests);
}
