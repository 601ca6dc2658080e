import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { closeOverlays, useOverlayStore } from '../store/overlayStore';
import { ActionSheet } from './ActionSheet';
import { ConfirmationDialog, PromptDialog } from './Dialog';

/** Renders sheets and dialogs above `children`, and closes them when it unmounts with its account. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const { dialog, actionSheet, openSheetCount } = useOverlayStore();
  const isCovered = dialog !== null || openSheetCount > 0;
  useEffect(() => closeOverlays, []);
  return (
    <>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
        {actionSheet && (
          <ActionSheet
            key={actionSheet.key}
            title={actionSheet.title}
            subtitle={actionSheet.subtitle}
            actions={actionSheet.actions}
          />
        )}
      </BottomSheetModalProvider>
      {dialog?.kind === 'confirmation' && <ConfirmationDialog key={dialog.key} options={dialog} />}
      {dialog?.kind === 'prompt' && <PromptDialog key={dialog.key} options={dialog} />}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
