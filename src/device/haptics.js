import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { logFailure } from '../utils/errors';

export const haptics = {
  tick: () => impactAsync(ImpactFeedbackStyle.Light).catch(logFailure('give a haptic tick')),
};
