.desktop {
  --background: light-dark(#e6ecf3, #060b15);
  --surface: light-dark(#ffffff, #162033);
  --border: light-dark(#e2e8f0, #2b3850);
  --text: light-dark(#0f172a, #f1f5f9);
  --text-secondary: light-dark(#475569, #cbd5e1);
  --accent: #ffb800;

  display: flex;
  flex: 1;
  gap: 56px;
  align-items: center;
  justify-content: center;
  background: var(--background);
  color: var(--text);
  font: 15px/21px PlusJakartaSans-Medium;

  :is(h1, h2, p, ul) {
    margin: 0;
    padding: 0;
  }

  :is(h1, h2, strong, button) {
    font-family: PlusJakartaSans-ExtraBold;
    font-weight: normal;
  }

  p {
    color: var(--text-secondary);
  }
}

.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid light-dark(#0f172a, #2b3850);
  border-radius: 52px;
  box-shadow: 0 24px 60px rgb(15 23 42 / 30%);
}

.sidebar {
  display: grid;
  gap: 16px;
  box-sizing: border-box;
  width: 420px;
  max-height: 100vh;
  padding: 24px 0;
  overflow-y: auto;
}

.brand {
  display: flex;
  gap: 16px;
  align-items: center;
  margin-bottom: 8px;

  img {
    width: 72px;
    border-radius: 18px;
  }

  h1 {
    font-size: 28px;
    line-height: 34px;
  }
}

.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);

  h2 {
    margin-bottom: 8px;
    padding-left: 10px;
    border-left: 4px solid var(--accent);
    font-size: 17px;
  }
}

.copy-row {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
  overflow-wrap: anywhere;

  p {
    font-size: 13px;
  }

  button {
    flex: none;
    width: 80px;
    height: 40px;
    border: 1px solid var(--border);
    border-radius: 12px;
    background: none;
    color: inherit;
    cursor: pointer;
  }

  button:hover {
    border-color: var(--accent);
    background: var(--accent);
    color: #0f172a;
  }
}

.codes strong {
  font-size: 22px;
  line-height: 28px;
  letter-spacing: 3px;
}
