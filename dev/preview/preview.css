/* react-native-web ignores `thumbColor` while a switch is on. A phone does not. */
div:has(> input[role='switch']) > div:nth-child(2) {
    background-color: #f3efe7 !important;
}

/* A covered screen keeps its layout on a phone. Under `display: none`, its lists would measure every row as empty. */
div[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
}
