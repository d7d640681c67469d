import * as Haptics from 'expo-haptics';

/** The light impact that confirms saving, completing and recording. */
export function playHaptic() {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}
