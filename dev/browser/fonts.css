/* Phones draw Devanagari in a system font. Here each Inter family gets Noto for that range. */
@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Regular;
  src: url('@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf');
  unicode-range: U+0900-097F, U+200C-200D;
}
@font-face {
  font-family: Inter-Medium;
  src: url('../../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('@expo-google-fonts/noto-sans-devanagari/500Medium/NotoSansDevanagari_500Medium.ttf');
  unicode-range: U+0900-097F, U+200C-200D;
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('@expo-google-fonts/noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold.ttf');
  unicode-range: U+0900-097F, U+200C-200D;
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('../../assets/fonts/Inter-ExtraBold.ttf');
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('@expo-google-fonts/noto-sans-devanagari/800ExtraBold/NotoSansDevanagari_800ExtraBold.ttf');
  unicode-range: U+0900-097F, U+200C-200D;
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
