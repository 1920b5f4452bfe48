@font-face {
  font-family: RedditSans-Regular;
  src: url('/fonts/RedditSans-Regular.ttf');
}

@font-face {
  font-family: RedditSans-Medium;
  src: url('/fonts/RedditSans-Medium.ttf');
}

@font-face {
  font-family: RedditSans-Bold;
  src: url('/fonts/RedditSans-Bold.ttf');
}

html,
body,
#app {
  height: 100%;
}

body {
  background: #fcfbf9;
  color: #111827;
  font-family: RedditSans-Regular, sans-serif;
}

#app {
  display: flex;
  overflow: hidden;
}

/* Scroll indicators take no width on a phone. */
body > :not(#panel) * {
  scrollbar-width: none;
}

#status {
  margin: auto;
  padding: 32px;
  text-align: center;
}

/* Phone frame */

html.framed {
  display: flex;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  background: #e4eae3;
}

/* react-native-web appends each Modal to the body with position: fixed. The
   transform makes the body their containing block, so they stay in the frame. */
.framed body {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 40px);
  margin-right: 284px;
  border-radius: 28px;
  box-shadow:
    0 0 0 8px #111827,
    0 24px 48px #11182740;
  transform: translateZ(0);
}

.framed #app,
.framed body > :not(#panel) > * {
  clip-path: inset(0 round 28px);
}

/* Control panel */

.control-panel {
  position: absolute;
  top: 0;
  left: calc(100% + 24px);
  display: grid;
  gap: 16px;
  width: 260px;
  max-height: 100%;
  padding: 16px;
  overflow-y: auto;
  border-radius: 16px;
  background: #fff;
  font-size: 13px;
}

.control-panel section {
  display: grid;
  gap: 8px;
}

.control-panel h2,
.control-panel time {
  display: block;
  font-family: RedditSans-Bold, sans-serif;
}

.control-panel fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}

.control-panel button {
  padding: 4px 12px;
  border-radius: 16px;
  background: #e7f5ec;
  color: #2f6f3f;
}

.control-panel button:active,
.control-panel button[aria-pressed='true'] {
  background: #2f6f3f;
  color: #fff;
}

/* Time picker */

.time-picker-backdrop {
  display: grid;
  flex: 1;
  place-items: center;
  background: #0008;
}

.time-picker {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px 8px;
  width: 288px;
  padding: 24px;
  border-radius: 24px;
  background: light-dark(#fff, #1e293b);
  color: light-dark(#111827, #f1f5f9);
  font-family: RedditSans-Bold, sans-serif;
}

.time-picker label {
  grid-column: span 2;
}

.time-picker input {
  width: 100%;
  margin-top: 12px;
  padding: 12px 16px;
  border-radius: 16px;
  background: light-dark(#e7f5ec, #132b1c);
  font-size: 28px;
}

.time-picker button {
  min-height: 48px;
  border-radius: 24px;
}

.time-picker button[type='submit'] {
  background: light-dark(#2f6f3f, #4caf66);
  color: light-dark(#fff, #0f172a);
}

/* react-native-web ignores thumbColor while a Switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
