import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle, useState } from 'react';
import { ScrollView } from 'react-native';

// The library's own mock always renders a modal's content, so a test could not tell open from closed.

export function BottomSheetModal({ ref, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented ? <Portal>{children}</Portal> : null;
}

export const BottomSheetModalProvider = PortalProvider;
export const BottomSheetScrollView = ScrollView;
