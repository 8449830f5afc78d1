.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: currentColor;
}

.panel {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 12px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
  overflow-wrap: anywhere;

  h3 {
    display: flex;
    gap: 8px;
    font-size: 14px;
    font-weight: 500;
  }

  h3 .icon {
    color: var(--brand);
  }
}

.hint {
  color: var(--secondary-text);
  font-size: 12px;
}

[role='alert'] {
  color: var(--problem);
  font-size: 12px;
}

code {
  font-size: 12px;
}

button,
input,
select {
  min-width: 0;
  min-height: 36px;
  border-radius: 8px;
  font: inherit;
}

input,
select {
  padding: 0 8px;
  border: 1px solid var(--secondary-text);
  background: var(--card);
  color: inherit;
}

button {
  padding: 0 12px;
  border: 0;
  background: var(--brand-container);
  color: var(--brand);
  font-weight: 500;
  cursor: pointer;
}

button:active,
:disabled {
  opacity: 0.6;
}

.switch {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 28px;
  padding: 0;
  background: none;
  color: inherit;
  font-weight: 400;
  text-align: start;
}

.switch::after {
  content: '';
  flex: none;
  width: 38px;
  height: 22px;
  border-radius: 11px;
  background: radial-gradient(circle, var(--card) 7.5px, transparent 8.5px) left / 22px no-repeat
    var(--secondary-text);
  transition: background 120ms;
}

.switch[aria-checked='true']::after {
  background-color: var(--brand);
  background-position: right;
}
