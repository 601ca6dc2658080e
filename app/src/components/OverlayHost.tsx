import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { closeOverlays, useOverlayStore } from '../store/overlayStore';
import { ActionSheet } from './ActionSheet';
import { ConfirmationDialog, PromptDialog } from './Dialog';
import { Layer } from './Layer';

/** Renders sheets and dialogs above `children`, and closes them when it unmounts with its account. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const { dialog, actionSheet } = useOverlayStore();
  useEffect(() => closeOverlays, []);
  return (
    <>
      <Portal.Host>
        <Layer style={styles.content}>{children}</Layer>
        {actionSheet && (
          <ActionSheet
            key={actionSheet.key}
            title={actionSheet.title}
            subtitle={actionSheet.subtitle}
            actions={actionSheet.actions}
          />
        )}
      </Portal.Host>
      {dialog?.kind === 'confirmation' && <ConfirmationDialog key={dialog.key} options={dialog} />}
      {dialog?.kind === 'prompt' && <PromptDialog key={dialog.key} options={dialog} />}
    </>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
