import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let activationCount = 0;

// Both calls reject on Android when the activity is destroyed, which also releases the lock.
const ignoreError = () => {};

export const keepAwake = {
  activate() {
    activationCount += 1;
    const tag = `activation-${activationCount}`;
    activateKeepAwakeAsync(tag).catch(ignoreError);
    return () => {
      deactivateKeepAwake(tag).catch(ignoreError);
    };
  },
};
