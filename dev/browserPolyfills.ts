import { Appearance, BackHandler, TextInput } from 'react-native';

// BottomSheetTextInput calls this on blur, and react-native-web lacks it.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// react-native-web lacks this too. A browser's native parts, such as scrollbars, follow the CSS color-scheme.
Object.assign(Appearance, {
  setColorScheme(colorScheme: string) {
    document.documentElement.style.colorScheme = colorScheme === 'unspecified' ? 'light dark' : colorScheme;
  },
});

// Escape stands in for Android's back button.
const backHandlers: (() => unknown)[] = [];
Object.assign(BackHandler, {
  addEventListener(_eventName: string, handler: () => unknown) {
    backHandlers.push(handler);
    return { remove: () => backHandlers.splice(backHandlers.indexOf(handler), 1) };
  },
});
document.addEventListener('keyup', ({ key }) => {
  if (key === 'Escape') backHandlers.findLast((handler) => handler());
});
