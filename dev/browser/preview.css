/* react-native-web gives a switch that is on a teal thumb, which no phone does. */
div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #fff !important;
}

/* A phone's multiline field starts one line high and grows with its text. */
textarea {
  field-sizing: content;
}
