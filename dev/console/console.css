body {
  max-width: 1100px;
  margin: 0 auto;
  padding: 20px;
  background: #f5f7f6;
  color: #17211f;
  font:
    15px/1.5 system-ui,
    sans-serif;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(420px, 100%), 1fr));
  gap: 0 16px;
  align-items: start;
}
section {
  margin-bottom: 16px;
  padding: 16px 20px;
  border-radius: 16px;
  background: #fff;
}
h1 {
  color: #06302a;
}
h2 {
  margin: 0 0 8px;
  font-size: 17px;
}
table {
  width: 100%;
  border-collapse: collapse;
}
td {
  padding: 8px 6px;
  border-top: 1px solid #e9edec;
  vertical-align: top;
}
td:first-child {
  font-family: ui-monospace, monospace;
  user-select: all;
}
button {
  margin: 2px 0;
  padding: 10px 14px;
  border: 0;
  border-radius: 12px;
  background: #edf8f4;
  color: #0b6b59;
  font: inherit;
  cursor: pointer;
}
button[aria-pressed='true'] {
  background: #06302a;
  color: #fff;
}
