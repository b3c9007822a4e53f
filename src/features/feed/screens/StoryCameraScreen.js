import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useErrorMessage } from '../../../api/useErrorMessage';
import { Button, EmptyState, IconButton, Row, SegmentedControl } from '../../../components';
import { useServices } from '../../../services/ServicesProvider';
import { RecordingTimer, ShutterButton } from '../components/CameraControls';
import { MediaScreen } from '../components/MediaScreen';
import { useCameraCapture, useCameraPermission } from '../hooks/useCameraCapture';
import { useMediaPreparation } from '../hooks/useMediaPreparation';

const MODES = ['photo', 'video'];

export function StoryCameraScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind = 'story' } = useRoute().params ?? {};
  const { camera, externalLinks } = useServices();
  const getErrorMessage = useErrorMessage();
  const isFocused = useIsFocused();
  const [mode, setMode] = useState('photo');
  const [facing, setFacing] = useState('back');
  const [cameraError, setCameraError] = useState(null);
  const { isGranted, requestAgain } = useCameraPermission();
  const { prepareFile, pickFile, isPreparing } = useMediaPreparation();
  const { cameraRef, activeMode, startCapture, stopRecording } = useCameraCapture((file) =>
    prepareFile(file).then(attachFile),
  );
  const isRecording = activeMode === 'video';
  const isIdle = !activeMode && !isPreparing;
  const isCameraReady = Boolean(isGranted) && !cameraError;

  /** Returns to the composer that opened the camera, or replaces the camera with a new one. */
  function openComposer(params) {
    navigation.popTo('PostComposer', { kind, ...params }, { merge: true });
  }

  function attachFile(capturedFile) {
    if (capturedFile && navigation.isFocused()) {
      openComposer({ capturedFile });
    }
  }

  function flipCamera() {
    setCameraError(null);
    setFacing(facing === 'back' ? 'front' : 'back');
  }

  const header = (
    <Row justify="space-between">
      <IconButton
        icon="close"
        variant="onMedia"
        label={t('common.close')}
        onPress={navigation.goBack}
      />
      {isRecording && <RecordingTimer />}
      {isIdle && kind === 'story' && (
        <IconButton
          icon="format-text"
          variant="onMedia"
          label={t('feed.camera.writeInstead')}
          onPress={openComposer}
        />
      )}
    </Row>
  );

  const pickFromGallery = () => pickFile(kind === 'photo' ? 'photo' : 'mixed').then(attachFile);

  const deniedControls = (
    <Row>
      <Button
        variant="secondary"
        icon="image-outline"
        label={t('feed.composer.gallery')}
        onPress={pickFromGallery}
        style={styles.deniedControl}
      />
      <Button
        variant="secondary"
        icon="refresh"
        label={t('common.retry')}
        onPress={requestAgain}
        style={styles.deniedControl}
      />
    </Row>
  );

  const captureControls = (
    <>
      {isCameraReady && isIdle && kind !== 'photo' && (
        <View style={styles.modes}>
          <SegmentedControl
            options={MODES.map((value) => ({ value, label: t(`feed.camera.modes.${value}`) }))}
            value={mode}
            onChange={setMode}
          />
        </View>
      )}
      <Row justify="space-around">
        <IconButton
          icon="image-outline"
          variant="onMedia"
          label={t('feed.composer.gallery')}
          disabled={!isIdle}
          onPress={pickFromGallery}
        />
        {isCameraReady && isRecording && (
          <ShutterButton state="recording" onPress={stopRecording} />
        )}
        {isCameraReady && !isRecording && (
          <ShutterButton state={isIdle ? mode : 'busy'} onPress={() => startCapture(mode)} />
        )}
        {isGranted && (
          <IconButton
            icon="camera-flip-outline"
            variant="onMedia"
            label={t('feed.camera.flip')}
            disabled={!isIdle}
            onPress={flipCamera}
          />
        )}
      </Row>
    </>
  );

  return (
    <MediaScreen header={header} footer={isGranted === false ? deniedControls : captureControls}>
      {isCameraReady && (
        <camera.CameraView
          ref={cameraRef}
          facing={facing}
          isActive={isFocused}
          onError={setCameraError}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isGranted === false && (
        <View style={styles.message}>
          <EmptyState
            icon="camera-off-outline"
            title={t('feed.camera.denied.title')}
            message={t('feed.camera.denied.message')}
            actionLabel={t('common.openSettings')}
            onAction={externalLinks.openSettings}
          />
        </View>
      )}
      {cameraError && (
        <View style={styles.message}>
          <EmptyState
            icon="camera-off-outline"
            title={getErrorMessage(cameraError)}
            actionLabel={t('common.retry')}
            onAction={() => setCameraError(null)}
          />
        </View>
      )}
    </MediaScreen>
  );
}

const styles = StyleSheet.create({
  deniedControl: { flex: 1 },
  modes: { width: 200, alignSelf: 'center' },
  message: { position: 'absolute', inset: 0 },
});
