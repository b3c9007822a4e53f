import { useSyncExternalStore } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { avatarColors } from '../../src/theme/colors';
import { DevButton } from '../controls/DevButton';
import { devColors } from '../controls/devColors';
import { DevDialog } from '../controls/DevDialog';
import { TEST_ACCOUNTS } from '../testAccounts.mjs';

export function AccountPicker({ pickerStore }) {
  const { onChoose } = useSyncExternalStore(pickerStore.subscribe, pickerStore.getState);
  if (!onChoose) {
    return null;
  }
  return (
    <DevDialog
      title="Choose a test account"
      onDismiss={() => onChoose({})}
      actions={
        <>
          <DevButton label="No network" onPress={() => onChoose({ isOffline: true })} />
          <DevButton label="Cancel" onPress={() => onChoose({})} />
        </>
      }
    >
      {TEST_ACCOUNTS.map((account, index) => (
        <Pressable
          key={account.id}
          role="button"
          aria-label={account.displayName}
          style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}
          onPress={() => onChoose({ account })}
        >
          <View style={[styles.avatar, { backgroundColor: avatarColors[index] }]}>
            <Text style={styles.initial}>{account.displayName[0]}</Text>
          </View>
          <View style={styles.texts}>
            <Text style={styles.name}>{account.displayName}</Text>
            <Text style={styles.details}>
              {account.description} · {account.email}
            </Text>
          </View>
        </Pressable>
      ))}
    </DevDialog>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
    borderRadius: 12,
  },
  pressedRow: { backgroundColor: devColors.raised },
  avatar: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
  initial: { fontSize: 18, fontWeight: '600', color: devColors.onAccent },
  texts: { flex: 1, gap: 2 },
  name: { fontSize: 16, fontWeight: '500', color: devColors.text },
  details: { fontSize: 13, color: devColors.textSecondary },
});
