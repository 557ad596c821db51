import { useState } from 'react';
import { ScrollView, StyleSheet, useColorScheme, useWindowDimensions, View } from 'react-native';

import { App } from '@/components/App';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { Simulation } from '@/dev/simulation/createSimulation';
import type { Services } from '@/src/services/types';
import { ColorContext, createThemedStyles } from '@/src/theme/colorContext';
import { DARK_COLORS, LIGHT_COLORS } from '@/src/theme/colors';

import { PhoneFrame } from './PhoneFrame';
import { SimulatorPanel } from './SimulatorPanel';
import { SimulationContext } from './useSimulation';

const SIDE_BY_SIDE_MIN_WIDTH = 800;

export function Simulator({
  simulation,
  services,
}: {
  simulation: Simulation;
  services: Services;
}) {
  const colors = useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
  return (
    <SimulationContext value={simulation}>
      <ColorContext value={colors}>
        <SimulatorLayout services={services} />
      </ColorContext>
    </SimulationContext>
  );
}

/** The phone beside the watch, or on a narrow window the app alone, with a handle that opens the watch. */
function SimulatorLayout({ services }: { services: Services }) {
  const styles = useStyles();
  const isSideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_MIN_WIDTH;
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  return (
    <View style={styles.page}>
      <PhoneFrame isFramed={isSideBySide}>
        <ColorContext value={DARK_COLORS}>
          <App services={services} />
        </ColorContext>
      </PhoneFrame>
      {isSideBySide || isPanelOpen ? (
        <View
          role="complementary"
          aria-label="Simulator"
          style={isSideBySide ? styles.sidePanel : styles.overlayPanel}
        >
          <ScrollView contentContainerStyle={styles.panelContent}>
            <SimulatorPanel />
          </ScrollView>
          {!isSideBySide && (
            <View style={styles.closeBar}>
              <Button
                label="Back to the phone"
                icon="phone-portrait-outline"
                isCompact
                onPress={() => setIsPanelOpen(false)}
              />
            </View>
          )}
        </View>
      ) : (
        <Touchable
          aria-label="Open the watch"
          onPress={() => setIsPanelOpen(true)}
          style={styles.handleTarget}
        >
          <View style={styles.handle}>
            <Icon name="watch-outline" size={15} color="page" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
  sidePanel: { flex: 1, maxWidth: 780 },
  overlayPanel: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.page },
  panelContent: { flexGrow: 1, justifyContent: 'center', padding: 20 },
  closeBar: { padding: 12, borderTopWidth: 1, borderTopColor: colors.hairline },
  // The handle is no wider than the app's side padding, so it covers none of its controls.
  handleTarget: { position: 'absolute', top: '42%', right: 0, minWidth: 0 },
  handle: {
    paddingVertical: 20,
    paddingHorizontal: 2,
    borderTopLeftRadius: 10,
    borderBottomLeftRadius: 10,
    backgroundColor: colors.ember,
  },
}));
