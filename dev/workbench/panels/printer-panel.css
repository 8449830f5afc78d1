.paper-tray {
  display: grid;
  gap: 12px;
  max-height: 460px;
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

  canvas {
    display: block;
    width: 100%;
    box-shadow: 0 1px 4px #0005;
  }
}
