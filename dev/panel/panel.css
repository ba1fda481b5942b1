body {
  margin: 0;
  background: #1b2129;
  color: #eef3f9;
  font:
    15px/1.4 Lato-Regular,
    sans-serif;
}
main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 40px;
  padding: 16px;
}

.phone {
  position: relative;
  overflow: hidden;
  border: 10px solid #05070a;
  border-radius: 56px;
  box-shadow: 0 0 0 2px #3a4554;
}
.phone iframe {
  display: block;
  width: 390px;
  height: 844px;
  border: 0;
}

/* The camera cut-out and the home indicator. */
.phone::before,
.phone::after {
  content: '';
  position: absolute;
  left: 50%;
  translate: -50%;
  border-radius: 16px;
  pointer-events: none;
}
.phone::before {
  top: 10px;
  width: 112px;
  height: 30px;
  background: #05070a;
}
.phone::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #7f8c9c;
}

aside {
  flex: 0 1 720px;
  min-width: 0;
}
h1,
h2,
th,
.primary {
  font-family: Lato-Black, sans-serif;
  font-weight: normal;
}
h1,
h2 {
  margin: 0;
}
h2 {
  font-size: 18px;
}
p {
  margin: 4px 0;
  overflow-wrap: anywhere;
}
p,
small {
  color: #a9b7c8;
}
small {
  display: block;
  font:
    12px Lato-Regular,
    sans-serif;
}
a {
  color: #7cc0ff;
}
section {
  margin-top: 12px;
  padding: 16px 20px;
  border-radius: 20px;
  background: #262f3a;
}
table {
  width: 100%;
  margin-bottom: 8px;
  border-collapse: collapse;
  text-align: left;
}
th,
td {
  padding: 5px 0;
  border-top: 1px solid #3a4554;
}
button,
input {
  font: inherit;
}
button {
  border: 0;
  border-radius: 8px;
  cursor: pointer;
}
button:active {
  opacity: 0.6;
}
.primary {
  padding: 8px 16px;
  background: #7cc0ff;
  color: #06213a;
}
.copy {
  padding: 6px;
  background: none;
  color: inherit;
  font-size: 14px;
}
.copy:hover {
  background: #3a4554;
}
.switches {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(190px, 1fr));
  gap: 8px;
  margin: 10px 0 14px;
  accent-color: #7cc0ff;
}
.switches input {
  margin: 0 8px 0 0;
}
.authenticator {
  display: flex;
  gap: 8px;
}
.authenticator input {
  flex: 1;
  padding: 8px 12px;
  border: 1px solid #6b7c90;
  border-radius: 8px;
  background: #1b2129;
  color: inherit;
}
.authenticator input::placeholder {
  color: #a9b7c8;
}
