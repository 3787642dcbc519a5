import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Asset } from 'expo-asset';
import { BackHandler, Linking, TextInput } from 'react-native';

import { showToast } from '@/components/Toast';
import { FONT_FAMILY } from '@/theme/typography';

import { lockScrollingAfterLongPress } from './longPressScrollLock';
import { mountDevControls } from '../../controls/mountDevControls';

const INTER_MODULES = {
  400: Inter_400Regular,
  500: Inter_500Medium,
  600: Inter_600SemiBold,
  700: Inter_700Bold,
};

/** The phone build embeds these fonts through the expo-font config plugin. */
function registerFonts(): void {
  for (const [weight, fontModule] of Object.entries(INTER_MODULES)) {
    const fontFace = new FontFace(FONT_FAMILY, `url("${Asset.fromModule(fontModule).uri}")`, {
      weight,
    });
    document.fonts.add(fontFace);
    void fontFace.load();
  }
}

/** A browser scrolls to a focused field, which displaces a sheet that is still sliding in. */
function preventScrollOnFocus(): void {
  const { focus } = HTMLElement.prototype;
  HTMLElement.prototype.focus = function focusInPlace() {
    focus.call(this, { preventScroll: true });
  };
}

/** Supplies what a phone build has and react-native-web lacks, and adds the dev controls. */
export function preparePage(controlUrl: string): void {
  registerFonts();
  // BottomSheetTextInput calls this on blur.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
  // A browser has no hardware back button, and react-native-web logs an error for each listener.
  BackHandler.addEventListener = () => ({ remove: () => undefined });
  Linking.openSettings = async () => showToast('On a phone, this opens the system settings.');
  lockScrollingAfterLongPress();
  preventScrollOnFocus();
  mountDevControls(controlUrl);
}
