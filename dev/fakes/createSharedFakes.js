import { createConsoleCrashReporter } from './createConsoleCrashReporter';
import { createEmulatorClient } from './createEmulatorClient';
import { createFakeGoogleSignIn } from './createFakeGoogleSignIn';
import { createFakeLiveVideo } from './createFakeLiveVideo';
import { createFakeMediaStore } from './createFakeMediaStore';
import { createFakeNetwork } from './createFakeNetwork';
import { createFakePushService } from './createFakePushService';

/** The services that both dev entry points replace, less the `missingVendors` of the controls. */
export function createSharedFakes({ controls, authPersistence, storage, VideoPlayer }) {
  const vendorFakes = {
    mediaStore: createFakeMediaStore(controls),
    pushService: createFakePushService({ controls, storage }),
    liveVideo: createFakeLiveVideo({ controls, VideoPlayer }),
  };
  const { missingVendors } = controls.getState();
  return {
    sendTestPush: vendorFakes.pushService.sendTestMessage,
    services: {
      firebase: createEmulatorClient({ controls, authPersistence }),
      googleSignIn: createFakeGoogleSignIn(controls),
      network: createFakeNetwork(controls),
      crashReporter: createConsoleCrashReporter(controls),
      ...Object.fromEntries(
        Object.entries(vendorFakes).filter(([name]) => !missingVendors.includes(name)),
      ),
    },
  };
}
