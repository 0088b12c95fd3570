/* react-native-web ignores `thumbColor` while a switch is on. A phone does not. */
div:has(> input[role='switch']) > div:nth-child(2) {
    background-color: #f3efe7 !important;
}
