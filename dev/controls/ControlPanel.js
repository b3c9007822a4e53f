import { addHours } from 'date-fns/addHours';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { postToDevServer } from '../fakes/devServer';
import { ControlGroup, MultipleChoiceGroup, SingleChoiceGroup } from './ControlGroups';
import { DevButton } from './DevButton';
import { devColors } from './devColors';

const JOB_TIMES = {
  Now: (currentDate) => currentDate,
  '+1 h': (currentDate) => addHours(currentDate, 1),
  '+25 h': (currentDate) => addHours(currentDate, 25),
  '+49 h': (currentDate) => addHours(currentDate, 49),
  '+73 h': (currentDate) => addHours(currentDate, 73),
  // Noon UTC is on the 1st in every French time zone.
  'Next month': (currentDate) =>
    new Date(Date.UTC(currentDate.getFullYear(), currentDate.getMonth() + 1, 1, 12)),
};

/** The controls that phones and the browser share. `children` adds more groups. */
export function ControlPanel({ controls, onSendTestPush, children }) {
  const [statusText, setStatusText] = useState('');

  async function runCommand(description, sendRequest) {
    setStatusText(`${description}…`);
    try {
      await sendRequest();
      setStatusText(`${description}: done`);
    } catch (error) {
      setStatusText(`${description}: ${error.message}`);
    }
  }

  function runJobs(date) {
    return runCommand(`Jobs as of ${date.toLocaleString()}`, () =>
      postToDevServer('/jobs', { currentTime: date.getTime() }),
    );
  }

  return (
    <View style={styles.panel}>
      <SingleChoiceGroup
        controls={controls}
        name="isOffline"
        title="Network"
        options={{ Online: false, Offline: true }}
      />
      <SingleChoiceGroup
        controls={controls}
        name="mediaStoreMode"
        title="Uploads"
        options={{ Normal: 'normal', Slow: 'slow', Failing: 'failing', Refusing: 'refusing' }}
      />
      <SingleChoiceGroup
        controls={controls}
        name="isLiveVideoDropped"
        title="Live video"
        options={{ Streaming: false, Dropped: true }}
      />
      {children}
      <MultipleChoiceGroup
        controls={controls}
        name="missingVendors"
        title="Missing vendors (after a reload)"
        options={{ 'Media store': 'mediaStore', Push: 'pushService', 'Live video': 'liveVideo' }}
      />
      <ControlGroup title="Run the scheduled jobs as of">
        {Object.entries(JOB_TIMES).map(([label, getDate]) => (
          <DevButton key={label} label={label} onPress={() => runJobs(getDate(new Date()))} />
        ))}
      </ControlGroup>
      <ControlGroup title="Push">
        <DevButton
          label="Send a test message"
          onPress={() => runCommand('Test message', onSendTestPush)}
        />
      </ControlGroup>
      <Text role="status" style={styles.status}>
        {statusText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 14 },
  status: { minHeight: 18, fontSize: 13, color: devColors.accent },
});
