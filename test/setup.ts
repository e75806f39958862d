import { Dimensions, Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// The jestSetup.js of FlashList 2.0.2 maps FlashList to RecyclerView, which that version does not export.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 195, height: 100 }),
}));

setUpTests();

// React Native's Jest preset defaults to a font scale of 2.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

// Hermes has no Intl.PluralRules.
delete Intl.PluralRules;

// With the real styles registered, className resolves as it does on a phone.
beforeEach(() => {
  setupAllComponents();
  registerCSS(Platform.OS === 'ios' ? process.env.COMPILED_CSS_IOS : process.env.COMPILED_CSS_ANDROID, {
    inlineRem: 16,
  });
});
