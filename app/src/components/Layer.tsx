import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useOverlayStore } from '../store/overlayStore';

interface LayerProps extends ViewProps {
  /** The sheet whose content this is. Undefined for the screens, which lie below every sheet. */
  sheetId?: string;
}

/** Hides its content from screen readers while a dialog or another sheet covers it. */
export function Layer({ sheetId, ...props }: LayerProps): ReactNode {
  const isCovered = useOverlayStore(
    (state) => state.dialog !== null || state.openSheetIds.at(-1) !== sheetId,
  );
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      {...props}
    />
  );
}
