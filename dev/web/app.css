/* biome-ignore-all lint/complexity/noImportantStyles: these rules have to beat inline styles */
@font-face {
  font-family: Figtree-Regular;
  src: url("@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf");
}
@font-face {
  font-family: Figtree-Medium;
  src: url("@expo-google-fonts/figtree/500Medium/Figtree_500Medium.ttf");
}
@font-face {
  font-family: Figtree-SemiBold;
  src: url("@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf");
}

html,
body,
#root {
  display: flex;
  flex-direction: column;
  height: 100%;
  margin: 0;
  overflow: hidden;
}

/* FlashList mounts every row once a covered screen has no size. */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

/* A browser scrolls even hidden overflow to a focused field, which displaces a rising sheet. */
[style*="overflow: hidden"][style*="bottom: 0px"] {
  overflow: clip !important;
}

/* On a phone, a view that takes no touches keeps them from its children too. */
#toasts * {
  pointer-events: none !important;
}
