/* The families that useAppFonts loads, for the stand-ins that are plain DOM elements. */
.inter-regular {
  font-family: Inter_400Regular, sans-serif;
}
.inter-semibold {
  font-family: Inter_600SemiBold, sans-serif;
}
.inter-bold {
  font-family: Inter_700Bold, sans-serif;
}
