@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

@font-face {
  font-family: PlusJakartaSans-Medium;
  src: url('../../src/assets/fonts/PlusJakartaSans-Medium.ttf');
}

@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url('../../src/assets/fonts/PlusJakartaSans-Bold.ttf');
}

@font-face {
  font-family: PlusJakartaSans-ExtraBold;
  src: url('../../src/assets/fonts/PlusJakartaSans-ExtraBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* A phone's scroll indicators take no layout space. */
* {
  scrollbar-width: none;
}

/*
 * native-stack sets display: none on covered screens. FlashList then measures rows of 0 px,
 * mounts all of them and resets its offset.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* safe-area-context reads the insets from the padding of this element. */
.simulated-phone body > [style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

/* The status bar's clock and the home indicator. Blending keeps them visible on any screen. */
.simulated-phone body::before,
.simulated-phone body::after {
  position: fixed;
  z-index: 100000;
  mix-blend-mode: difference;
  pointer-events: none;
}

.simulated-phone body::before {
  content: '9:41';
  top: 16px;
  left: 36px;
  color: white;
  font: 15px PlusJakartaSans-Bold;
}

.simulated-phone body::after {
  content: '';
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: white;
}

#splash {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: #ffb800;

  img {
    width: 160px;
  }
}
