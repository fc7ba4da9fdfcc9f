/* At phone widths the controls lie below the app, once the address ends in #controls. */
#controls {
  display: none;
  padding: 16px;
  font: 14px system-ui;
  color: #e0e7ff;
  background: #1e1b4b;
}

#controls:target {
  display: block;
}

#controls fieldset {
  display: grid;
  gap: 8px;
  border: 1px solid #6366f1;
  border-radius: 12px;
}

#controls button {
  min-height: 44px;
  border: 0;
  border-radius: 8px;
  font: inherit;
  color: inherit;
  background: #3730a3;
  cursor: pointer;
}

#controls p {
  min-height: 2lh;
  margin: 0;
}

@media (min-width: 900px) {
  #controls {
    display: block;
    position: absolute;
    top: 0;
    left: 100%;
    width: 220px;
    background: none;
  }
}
