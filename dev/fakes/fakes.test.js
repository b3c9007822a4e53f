import { createControls } from '../controls/createControls';
import { createFakeGoogleSignIn } from './createFakeGoogleSignIn';
import { createFakeLiveVideo } from './createFakeLiveVideo';
import { createFakeMediaStore } from './createFakeMediaStore';

const createTestControls = (state = {}) =>
  createControls({ storedJson: JSON.stringify(state), saveJson: jest.fn() });

describe('Google sign-in', () => {
  test('resolves a token whose subject is the chosen account', async () => {
    const googleSignIn = createFakeGoogleSignIn(createTestControls());
    const tokenPromise = googleSignIn.requestIdToken();
    googleSignIn.pickerStore.getState().onChoose({ account: { id: 'demo-leo' } });
    expect(JSON.parse(await tokenPromise).sub).toBe('demo-leo');
  });

  test('resolves null when the picker is cancelled', async () => {
    const googleSignIn = createFakeGoogleSignIn(createTestControls());
    const tokenPromise = googleSignIn.requestIdToken();
    googleSignIn.pickerStore.getState().onChoose({});
    expect(await tokenPromise).toBeNull();
  });

  test('rejects while offline, even with a selected account', async () => {
    const controls = createTestControls({ isOffline: true, selectedAccount: { id: 'demo-leo' } });
    await expect(createFakeGoogleSignIn(controls).requestIdToken()).rejects.toMatchObject({
      reason: 'offline',
    });
  });
});

describe('media store', () => {
  test.each([
    [{ isOffline: true }, 'uploadFailed'],
    [{ mediaStoreMode: 'failing' }, 'uploadFailed'],
    [{ mediaStoreMode: 'refusing' }, 'uploadRefused'],
  ])('with %j rejects an upload with %s', async (state, reason) => {
    const mediaStore = createFakeMediaStore(createTestControls(state));
    await expect(mediaStore.upload({ path: 'user/file' }, jest.fn())).rejects.toMatchObject({
      reason,
    });
  });
});

describe('live video', () => {
  test('reports a drop once', async () => {
    const controls = createTestControls();
    const onDrop = jest.fn();
    (await createFakeLiveVideo({ controls }).watch('channel')).onDrop(onDrop);
    controls.update({ isLiveVideoDropped: true });
    controls.update({ isOffline: true });
    expect(onDrop).toHaveBeenCalledTimes(1);
  });

  test('refuses a new stream while dropped', async () => {
    const liveVideo = createFakeLiveVideo({
      controls: createTestControls({ isLiveVideoDropped: true }),
    });
    await expect(liveVideo.publish('channel')).rejects.toMatchObject({
      reason: 'streamUnavailable',
    });
  });
});
