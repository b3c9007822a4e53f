import { SECOND_MS } from '@rebond/functions/domain/time';
import { useEffect, useState } from 'react';
import { useServices } from '../../../services/ServicesProvider';
import { useIsScreenActive } from '../../../utils/useIsScreenActive';

const RECONNECT_DELAY_MS = 2 * SECOND_MS;
const DISCONNECTED = { VideoView: null, isReconnecting: false };

/** Keeps a stream open, and opens it again after each drop. Returns the function that stops. */
function maintainStream(openStream, onChange) {
  let isStopped = false;
  let release = () => {};

  function scheduleReconnect() {
    release();
    onChange({ VideoView: null, isReconnecting: true });
    const timeoutId = setTimeout(connect, RECONNECT_DELAY_MS);
    release = () => clearTimeout(timeoutId);
  }

  async function connect() {
    const stream = await openStream().catch(() => null);
    if (isStopped) {
      stream?.close();
    } else if (stream) {
      const unsubscribe = stream.onDrop(scheduleReconnect);
      release = () => {
        unsubscribe();
        stream.close();
      };
      onChange({ VideoView: stream.VideoView, isReconnecting: false });
    } else {
      scheduleReconnect();
    }
  }

  connect();
  return () => {
    isStopped = true;
    release();
    onChange(DISCONNECTED);
  };
}

/**
 * Returns `{ VideoView, isReconnecting }`. `method` is 'publish' or 'watch'. `VideoView` is null
 * until the stream is open, and without a `LiveVideo` service.
 */
export function useLiveStream(method, channelName, isEnabled) {
  const { liveVideo } = useServices();
  const isScreenActive = useIsScreenActive();
  const [connection, setConnection] = useState(DISCONNECTED);

  useEffect(() => {
    if (liveVideo && isEnabled && isScreenActive) {
      return maintainStream(() => liveVideo[method](channelName), setConnection);
    }
  }, [channelName, isEnabled, isScreenActive, liveVideo, method]);

  return connection;
}
