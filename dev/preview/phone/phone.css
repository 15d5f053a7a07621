@import '../base.css';

:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  color-scheme: light dark;
}

/* A small phone has a home button and no notch. */
@media (max-height: 667px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  .home-bar {
    display: none;
  }
}

/* react-native-safe-area-context reads the insets from this element's padding. */
div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

html,
body,
#app {
  height: 100%;
  overflow: clip;
}

#app {
  display: flex;
  flex-direction: column;
}

* {
  font-family: 'Roboto Variable', sans-serif !important;
  outline: none;
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

/* Above react-native-web's modals, which are at 9999. */
#system > * {
  position: fixed;
  z-index: 10000;
  box-sizing: border-box;
}

#system button {
  border: 0;
  font: inherit;
  cursor: pointer;
}

/* The blend mode keeps both bars legible on any screen. */
.status-bar,
.home-bar {
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--inset-top);
  padding: 0 7%;
  font-size: 15px;
  font-weight: 600;
}

.status-bar::before {
  content: '9:41';
}

.home-bar {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.notification-banner,
.prompt {
  border-radius: 20px;
  background: light-dark(#f2f2f7, #2c2c2e);
  color: CanvasText;
  box-shadow: 0 8px 24px #0006;
}

.notification-banner {
  top: calc(var(--inset-top) + 4px);
  left: 8px;
  width: calc(100% - 16px);
  padding: 12px 16px;
  text-align: left;
}

.notification-banner::before,
.notification-banner::after {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
  line-height: 22px;
}

.notification-banner::before {
  content: attr(data-title);
  font-weight: 600;
}

.notification-banner::after {
  content: attr(data-body);
}

.prompt-backdrop {
  inset: 0;
  display: grid;
  place-items: center;
  background: #0008;
}

.prompt {
  display: grid;
  width: 270px;
  text-align: center;
}

.prompt p {
  margin: 20px;
  font-weight: 600;
}

#system .prompt button {
  height: 46px;
  border-top: 1px solid #8884;
  background: none;
  color: light-dark(#0066d6, #4da3ff);
}

.system-app {
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: var(--inset-top) 24px calc(var(--inset-bottom) + 16px);
  overflow-y: auto;
  background: Canvas;
}

.system-app .number {
  font-size: 56px;
  text-align: center;
}

.system-app > button {
  flex: 0 0 50px;
  margin-top: auto;
  border-radius: 25px;
  background: #0066d6;
  color: white;
}

/* A multiline TextInput grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}
