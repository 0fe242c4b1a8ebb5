import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, Platform, ScrollView, TextInput, View } from 'react-native';

const INPUT_MARGIN = 24;

/** Keeps the focused input in view when the keyboard shrinks a sheet. Only iOS needs code for that. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function scrollToFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (Platform.OS !== 'ios' || !contentRef.current) return;
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const overflow = top + height + INPUT_MARGIN - layout.height;
      scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(top, overflow)), animated: false });
    });
  }

  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" onLayout={scrollToFocusedInput}>
      <View ref={contentRef} className="gap-4 px-5 py-1">
        {children}
      </View>
    </ScrollView>
  );
}
