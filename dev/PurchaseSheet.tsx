import type { ReactElement } from 'react';
import { Button, Modal, StyleSheet, Text, View } from 'react-native';
import { createStore, useStore } from 'zustand';

import { lightPalette } from '@/styles/palettes';
import { space, typography } from '@/styles/tokens';

import type { PurchaseOutcome } from './localBilling';

const BUTTONS: [PurchaseOutcome, string][] = [
  ['succeed', 'Approve payment'],
  ['fail', 'Decline payment'],
  ['cancel', 'Cancel payment'],
];

const sheetState = createStore<{ resolve?: (outcome: PurchaseOutcome) => void }>(() => ({}));

export function askPurchaseOutcome(): Promise<PurchaseOutcome> {
  return new Promise<PurchaseOutcome>((resolve) => sheetState.setState({ resolve })).finally(() =>
    sheetState.setState({ resolve: undefined }),
  );
}

/** Stands in for the store's payment sheet while `askPurchaseOutcome` waits. */
export function PurchaseSheet(): ReactElement | null {
  const { resolve } = useStore(sheetState);
  if (!resolve) return null;
  return (
    <Modal transparent aria-label="Test store" onRequestClose={() => resolve('cancel')}>
      <View style={styles.backdrop}>
        <View style={styles.sheet}>
          <Text style={typography.strong}>Test store: no money is taken</Text>
          {BUTTONS.map(([outcome, title]) => (
            <Button
              key={outcome}
              title={title}
              color={lightPalette.accentFill}
              onPress={() => resolve(outcome)}
            />
          ))}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: lightPalette.backdrop },
  sheet: { padding: space.xxxl, gap: space.md, backgroundColor: lightPalette.card },
});
