.system-prompt {
  color-scheme: light dark;
  width: 270px;
  padding: 0;
  border: 0;
  border-radius: 14px;
  background: light-dark(#f2f2f2, #2c2c2e);
  font:
    13px/1.35 Inter_400Regular,
    system-ui;
  text-align: center;
}
.system-prompt::backdrop {
  background: rgb(0 0 0 / 35%);
}
.system-prompt h2 {
  margin: 20px 16px 4px;
  font:
    16px/1.3 Inter_600SemiBold,
    system-ui;
}
.system-prompt p {
  margin: 0 16px 18px;
  white-space: pre-line;
  overflow-wrap: anywhere;
}
.system-prompt button {
  display: block;
  width: 100%;
  height: 44px;
  border: 0;
  border-top: 1px solid rgb(128 128 128 / 30%);
  outline: none;
  background: none;
  color: light-dark(#0060df, #5aa9ff);
  font:
    16px Inter_500Medium,
    system-ui;
  cursor: pointer;
}
.system-prompt button:is(:active, :focus-visible) {
  background: rgb(128 128 128 / 15%);
}
