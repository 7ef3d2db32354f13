@font-face {
  font-family: Figtree-Regular;
  src: url('@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf');
}

@font-face {
  font-family: Figtree-SemiBold;
  src: url('@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf');
}

@font-face {
  font-family: Newsreader-Medium;
  src: url('@expo-google-fonts/newsreader/500Medium/Newsreader_500Medium.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
