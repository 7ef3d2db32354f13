#panel {
  position: fixed;
  z-index: 10000;
  top: 0;
  left: 50%;
  translate: -50%;
  color: #eee;
  accent-color: #f6b4a5;
  font: 14px/1.4 Figtree-Regular;

  /* When collapsed, only the toggle button at the top edge is visible. */
  > button {
    display: block;
    margin: 0 auto;
    padding: 0 12px;
    border: 0;
    border-radius: 0 0 8px 8px;
    background: #3a3838;
    color: #eee;
    font: 9px/12px Figtree-SemiBold;
    cursor: pointer;
  }

  > div {
    display: none;
    gap: 12px;
    box-sizing: border-box;
    width: 290px;
    max-height: calc(100vh - 32px);
    padding: 12px;
    overflow: auto;
    border-radius: 16px;
    background: #1f1e1e;
  }

  > [aria-expanded='true'] + div {
    display: grid;
  }

  fieldset {
    display: grid;
    gap: 8px;
    min-width: 0;
    margin: 0;
    border: 1px solid #3a3838;
    border-radius: 12px;
  }

  legend,
  strong {
    font: 14px Figtree-SemiBold;
  }

  label {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 6px;
  }

  input {
    max-width: 100%;
  }

  p {
    margin: 0;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
}

@media (min-width: 900px) and (pointer: fine) {
  #panel {
    left: calc(100% + 32px);
    translate: none;

    > button {
      display: none;
    }

    > div {
      display: grid;
    }
  }
}
