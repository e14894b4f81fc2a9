/* react-native-web's Switch ignores hitSlop, and ignores thumbColor while it is on. */
input[role='switch'] {
  inset: -12px !important;
  width: calc(100% + 24px) !important;
  height: calc(100% + 24px) !important;
}

div:has(+ input[role='switch']) {
  background-color: var(--color-on-primary) !important;
}
