:root {
  color-scheme: light dark;
  font-family: system-ui, sans-serif;
}
body {
  display: flex;
  gap: 32px;
  justify-content: safe center;
  margin: 0;
  padding: 20px;
  background: light-dark(#e9e4f3, #0d0914);
}
aside {
  display: flex;
  flex: 0 0 260px;
  flex-direction: column;
  gap: 12px;
}
h1,
h2,
p {
  margin: 0;
}
h2 {
  margin-top: 16px;
  font-size: 16px;
}
p,
#mailbox:empty::before {
  color: light-dark(#5b616d, #b4abc6);
  font-size: 14px;
}
button {
  min-height: 44px;
  border: 0;
  border-radius: 14px;
  background: linear-gradient(135deg, #c63da8, #7c3aed);
  color: white;
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}
#mailbox {
  display: grid;
  gap: 8px;
  margin: 0;
  padding: 0;
}
#mailbox:empty::before {
  content: "Sign-in codes arrive here.";
}
#mailbox li {
  display: grid;
  gap: 4px;
  padding: 12px;
  border-radius: 14px;
  background: light-dark(white, #241c33);
  font-size: 14px;
  overflow-wrap: anywhere;
}
main {
  display: flex;
  gap: 24px;
}
iframe {
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 0;
  border-radius: 32px;
  background: light-dark(#f7eeff, #171022);
  box-shadow: 0 12px 40px rgb(0 0 0 / 18%);
}
