@font-face {
  font-family: PlayfairDisplay-ExtraBold;
  src: url('../../mobile/assets/fonts/PlayfairDisplay-ExtraBold.ttf');
}
@font-face {
  font-family: EBGaramond-SemiBold;
  src: url('../../mobile/assets/fonts/EBGaramond-SemiBold.ttf');
}
@font-face {
  font-family: EBGaramond-Regular;
  src: url('../../mobile/assets/fonts/EBGaramond-Regular.ttf');
}
@font-face {
  font-family: Roboto-Regular;
  src: url('../../mobile/assets/fonts/Roboto-Regular.ttf');
}
@font-face {
  font-family: Roboto-Medium;
  src: url('../../mobile/assets/fonts/Roboto-Medium.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  background: #000;
}
#root {
  display: flex;
  box-sizing: border-box;
  overflow: hidden;
  background: #000;
}
input,
textarea {
  outline: none;
}
#panel {
  display: none;
}
.fill {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border: 0;
  object-fit: cover;
}
.picker {
  position: relative;
}
.picker input {
  opacity: 0;
  cursor: pointer;
}

/* The body is the phone. Its transform makes it the containing block of the app's modals. */
@media (min-width: 780px) {
  html {
    display: grid;
    align-items: center;
    background: #2b2b2b;
  }
  body {
    width: 390px;
    height: min(844px, 96vh);
    margin-left: calc(50vw - 370px);
    background: none;
    transform: translateZ(0);
  }
  #root {
    padding: 20px 0 10px;
    border-radius: 28px;
    box-shadow: 0 0 0 6px #555;
  }
  body > div:not(#root) > div {
    overflow: hidden;
    border-radius: 28px;
  }
  #panel {
    position: absolute;
    top: 0;
    left: 426px;
    display: block;
    overflow-y: auto;
    width: 314px;
    height: 100%;
    color: #ddd;
    font:
      14px/1.4 Roboto-Regular,
      sans-serif;
  }
  #panel h2 {
    margin: 22px 0 6px;
    color: #62d0f5;
    font:
      20px EBGaramond-SemiBold,
      serif;
  }
  #panel p {
    margin: 6px 0;
  }
  #panel code {
    color: #fff;
    user-select: all;
  }
  #panel button {
    display: block;
    width: 100%;
    margin: 6px 0;
    padding: 10px;
    border: 1px solid #666;
    border-radius: 6px;
    background: #161616;
    color: inherit;
    font: inherit;
    text-align: left;
    white-space: pre-line;
    cursor: pointer;
  }
}
