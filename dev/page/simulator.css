.simulator {
  color: var(--text);
  font:
    15px/1.4 Figtree,
    system-ui;

  h2 {
    margin: 0;
    font:
      22px/1.3 Fraunces,
      serif;
  }

  p {
    margin: 0;
    color: var(--muted);
  }

  button {
    min-height: 44px;
    border: 0;
    border-radius: 14px;
    background: var(--soft);
    color: var(--accent);
    font:
      15px FigtreeSemiBold,
      system-ui;
    cursor: pointer;

    &.primary {
      background: var(--accent);
      color: var(--on-accent);
    }

    &:disabled {
      opacity: 0.5;
      cursor: default;
    }
  }

  /* A sliver at the screen's edge, inside the app's own margin. */
  button.handle {
    position: fixed;
    inset: 20% 0 auto auto;
    z-index: 1;
    width: 12px;
    height: 56px;
    padding: 4px;
    background: color-mix(in srgb, var(--muted) 35%, transparent) content-box;
  }
}

.panel {
  position: fixed;
  inset: 50% 16px auto auto;
  translate: 0 -50%;
  display: grid;
  gap: 16px;
  box-sizing: border-box;
  width: min(312px, 100vw - 32px);
  max-height: calc(100dvh - 24px);
  padding: 24px 24px 12px;
  overflow-y: auto;
  border-radius: 18px;
  background: var(--surface);
  box-shadow: 0 8px 48px #0005;

  @media (min-width: 800px) {
    inset-inline: calc(var(--screen-left) + var(--screen-width) + 48px) auto;
    box-shadow: none;
  }

  fieldset {
    margin: 0;
    padding: 0;
    border: 0;
  }

  legend,
  ul,
  .actions p {
    padding: 0 0 4px;
    color: var(--muted);
    font-size: 13px;
  }

  .actions {
    display: grid;
    gap: 8px;
    margin-top: 4px;
    text-align: center;
  }

  summary {
    padding: 10px 0;
    border-top: 1px solid var(--line);
    cursor: pointer;

    span {
      float: right;
      color: var(--muted);
    }
  }

  ul {
    margin: 0;
    list-style: none;
    overflow-wrap: anywhere;
  }
}

.segments {
  display: flex;
  padding: 3px;
  border-radius: 12px;
  background: var(--background);

  label {
    position: relative;
    flex: 1;
    padding: 6px 0;
    border-radius: 9px;
    font-size: 14px;
    text-align: center;

    &:has(:checked) {
      background: var(--accent);
      color: var(--on-accent);
    }
  }

  input {
    position: absolute;
    inset: 0;
    margin: 0;
    border-radius: inherit;
    appearance: none;
    cursor: pointer;
  }
}

.home,
.unlock > div {
  display: grid;
  align-content: center;
  gap: 8px;
  padding: 32px 24px 24px;
  text-align: center;

  p {
    margin-bottom: 16px;
  }
}

.home {
  position: absolute;
  inset: 0;
  padding: 48px;
  background: linear-gradient(160deg, light-dark(#d9dcee, #23264a), light-dark(#f6e3c5, #33281c));

  button {
    background: var(--surface);
  }
}

.unlock {
  align-content: end;
  box-sizing: border-box;
  max-width: none;
  max-height: none;
  padding: 8px;
  border: 0;
  background: #0008;

  &::backdrop {
    background: none;
  }

  > div {
    border-radius: 22px;
    background: var(--surface);
  }
}

.banner {
  position: absolute;
  inset: 8px 8px auto;
  margin: 0;
  padding: 14px 18px;
  border-radius: 20px;
  background: var(--text);
  color: var(--background);
  overflow-wrap: anywhere;
  pointer-events: none;
  animation: visit 5s both;
}

@keyframes visit {
  0%,
  100% {
    translate: 0 -150%;
  }

  5%,
  95% {
    translate: 0;
  }
}
