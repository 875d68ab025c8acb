/* On a desktop, the preview keeps to a phone's width. */
body {
  background: #26282d;
}

#root {
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
}

/* Fields draw their own focus ring. */
input,
textarea {
  outline: none;
  text-overflow: ellipsis;
}

/* A phone's switch has a white thumb on a full-height track; react-native-web's is teal. */
div:has(> input[role="switch"]) {
  width: 48px !important;
  height: 28px !important;

  > div:nth-child(1) {
    height: 100% !important;
    border-radius: 14px !important;
  }

  > div:nth-child(2) {
    width: 24px !important;
    height: 24px !important;
    margin: 2px !important;
    background: white !important;
  }

  &:has(> input:checked) > div:nth-child(2) {
    margin-left: -26px !important;
  }
}
