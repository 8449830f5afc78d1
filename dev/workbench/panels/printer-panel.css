.paper-tray {
  display: grid;
  gap: 12px;
  align-content: start;
  height: min(62vh, 600px);
  padding: 8px;
  border-radius: 8px;
  background: var(--background);
  overflow-y: auto;
}

.printed-sheet {
  figcaption {
    display: flex;
    align-items: center;
    gap: 4px;
    margin-bottom: 6px;
  }

  .hint {
    flex: 1;
  }

  button {
    background: var(--card);
  }

  img {
    display: block;
    width: 100%;
    box-shadow: 0 1px 4px #0005;
  }
}
