import { createContext, use } from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';

/** The distance from the top of the window to the top of a screen: the height of a banner. */
export const ScreenOffsetContext = createContext(0);

/** Fills a screen and keeps its children above the keyboard, also on edge-to-edge Android. */
export function KeyboardAvoidingArea(viewProps: ViewProps) {
  const offset = use(ScreenOffsetContext);
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={offset} {...viewProps} />;
}
