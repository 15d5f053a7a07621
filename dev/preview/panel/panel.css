@import '../base.css';

:root {
  color-scheme: dark;
  background: #1b1b30;
  color: #f5f5ff;
  font-size: 14px;
  accent-color: #6552f0;
}

main {
  display: flex;
  justify-content: center;
  gap: 24px;
  height: 100vh;
  padding-left: 24px;
}

.stage {
  position: relative;
  flex: none;
  overflow: clip;
}

.phone {
  position: absolute;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
  border: 10px solid #000;
  border-radius: 54px;
  box-shadow: 0 0 0 2px #45476b;
}

.phone.small {
  border-radius: 20px;
}

aside {
  flex: 0 1 940px;
  padding: 16px 24px 0 0;
  overflow-y: auto;
}

.columns {
  columns: 280px;
  column-gap: 12px;
}

section {
  margin-bottom: 12px;
  padding: 14px 16px;
  border: 1px solid #b3a8ff29;
  border-radius: 16px;
  background: #13152c;
  break-inside: avoid;
}

h2 {
  margin: 0 0 8px;
  font-size: 15px;
}

h3,
p {
  margin: 4px 0;
  font-size: inherit;
}

a {
  color: #b3a8ff;
}

article {
  padding: 4px 0;
  border-top: 1px solid #b3a8ff29;
}

.received {
  display: grid;
  grid-template-columns: 104px 1fr;
}

.hint {
  color: #a9add3;
  line-height: 20px;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 6px 0;
}

button,
select,
input[type='number'] {
  box-sizing: border-box;
  height: 28px;
  padding: 0 9px;
  border: 1px solid #b3a8ff29;
  border-radius: 8px;
  background: #1d2040;
  color: inherit;
  font: inherit;
  white-space: nowrap;
}

button {
  color: #b3a8ff;
  cursor: pointer;
}

select,
input[type='number'] {
  width: 136px;
}
