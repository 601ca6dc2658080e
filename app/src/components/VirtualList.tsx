import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

export type VirtualListRef<Item> = FlashListRef<Item>;

// FlashList's default scroll anchor would hide a row that is inserted at the top.
const NO_SCROLL_ANCHOR = { disabled: true };

/** The list for any number of rows. */
export function VirtualList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<VirtualListRef<Item>> },
): ReactNode {
  return (
    <FlashList
      CellRendererComponent={Cell}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}

/** Sends a layout event only to the current handler. FlashList throws if one arrives late for a removed index. */
function Cell({ onLayout, index: _index, ...props }: ViewProps & { index: number }): ReactNode {
  const handlerRef = useRef(onLayout);
  useLayoutEffect(() => {
    handlerRef.current = onLayout;
    return () => {
      handlerRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => handlerRef.current?.(event)} />;
}
