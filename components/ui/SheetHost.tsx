import { PortalProvider } from '@gorhom/portal';
import { type Dispatch, type PropsWithChildren, type SetStateAction, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createRequiredContext } from '@/src/hooks/createRequiredContext';

const [SheetCountContext, useSetOpenSheetCount] =
  createRequiredContext<Dispatch<SetStateAction<number>>>('SheetCountContext');
export { useSetOpenSheetCount };

/** Draws open sheets over `children`, and hides `children` from screen readers meanwhile. */
export function SheetHost({ children }: PropsWithChildren) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SheetCountContext value={setOpenSheetCount}>
      <PortalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </SheetCountContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
